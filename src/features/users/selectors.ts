import {compareText} from '../../shared/utils';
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
  requests
    .filter(request => request.status === 'open')
    .sort((a, b) => compareText(a.requestedAt, b.requestedAt)),
);

const selectCompletedRequests = createStableSelector([selectRequests], requests =>
  requests
    .filter(request => request.status === 'done')
    .sort((a, b) => compareText(b.updatedAt, a.updatedAt)),
);

export const selectSortedRequests = createStableSelector(
  [selectOpenRequests, selectCompletedRequests],
  (openRequests, completedRequests) => [...openRequests, ...completedRequests],
);
