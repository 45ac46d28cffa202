import {AddUserScreen} from './screens/AddUserScreen';
import {DeletionRequestScreen} from './screens/DeletionRequestScreen';
import {DeletionRequestsScreen} from './screens/DeletionRequestsScreen';
import {EditUserScreen} from './screens/EditUserScreen';
import {UserScreen} from './screens/UserScreen';
import {UsersScreen} from './screens/UsersScreen';

export {AdminTasks} from './components/AdminTasks';
export {ErasureScope} from './components/ErasureScope';
export {UserSummary} from './components/UserSummary';

export const userScreens = {
  Users: UsersScreen,
  User: UserScreen,
  AddUser: AddUserScreen,
  EditUser: EditUserScreen,
  DeletionRequests: DeletionRequestsScreen,
  DeletionRequest: DeletionRequestScreen,
};
