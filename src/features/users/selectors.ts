import orderBy from 'lodash/orderBy';
import {createStableSelector, selectRecords, type RootState} from '../../store';
import {getUserState, sortUsers} from './userList';

const selectUsers = (state: RootState) => selectRecords(state, 'users');
const selectRequests = (state: RootState) => selectRecords(state, 'deletion-requests');

export const selectSortedUsers = createStableSelector([selectUsers], sortUsers);

export const selectAwaitingUsers = createStableSelector([selectSortedUsers], users =>
  users.filter(user => getUserState(user) === 'awaiting'),
);

/** Oldest first. */
export const selectOpenRequests = createStableSelector([selectRequests], requests =>
  orderBy(
    requests.filter(request => request.status === 'open'),
    'requestedAt',
  ),
);

const selectCompletedRequests = createStableSelector([selectRequests], requests =>
  orderBy(
    requests.filter(request => request.status === 'done'),
    'updatedAt',
    'desc',
  ),
);

export const selectSortedRequests = createStableSelector(
  [selectOpenRequests, selectCompletedRequests],
  (openRequests, completedRequests) => [...openRequests, ...completedRequests],
);
