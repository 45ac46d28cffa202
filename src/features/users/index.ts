export {AdminTasks} from './components/AdminTasks';

export const userScreens = {};
