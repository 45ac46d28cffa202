export * from './dates';
export * from './failures';
export * from './forms';
export * from './hours';
export * from './projects';
export * from './search';
export * from './text';
