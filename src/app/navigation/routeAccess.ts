import type {Account, Role} from '@leadline/domain';
import type {Routes} from '../../shared/navigation';

export type RouteName = keyof Routes;

/** The only routes that role `none` can open. */
const ACCOUNT_ROUTES: RouteName[] = ['Profile', 'ChangePassword', 'DataDeletion', 'Sync'];

/** These hold their own copy of a record, which would stay on screen after the cache drops it. */
const SNAPSHOT_ROUTES: RouteName[] = ['ExpenseReview', 'ReceiptViewer', 'SupersededPdf'];

const REQUIRED_ROLES: Partial<Record<RouteName, Role>> = {
  ProjectEditor: 'manager',
  Users: 'admin',
  User: 'admin',
  AddUser: 'admin',
  EditUser: 'admin',
  DeletionRequests: 'admin',
  DeletionRequest: 'admin',
};

/** Checks the account only. Each screen checks access to its own record. */
export function canOpenRoute({role, mustChangePassword}: Account, routeName: RouteName): boolean {
  if (mustChangePassword) {
    return false;
  }
  if (role === 'none') {
    return ACCOUNT_ROUTES.includes(routeName);
  }
  const requiredRole = REQUIRED_ROLES[routeName];
  return requiredRole === undefined || requiredRole === role;
}

/** The navigator closes a route when its key changes, and leaves the other routes open. */
export function getNavigationKey(account: Account, routeName: RouteName): string {
  if (!canOpenRoute(account, routeName)) {
    return 'denied';
  }
  return SNAPSHOT_ROUTES.includes(routeName) ? account.role : 'allowed';
}
