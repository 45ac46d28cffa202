export * from './hooks';
export {createLauncher, type Launcher, type SignOutReason} from './launcher';
export {findSignedCopy, withFollowers} from './outbox/enqueue';
export type {Edit} from './outbox/judging';
export * from './outbox/types';
export * from './selectors';
export type {RootState} from './state';
export * from './sync/status';
export type {Workspace} from './workspace';
