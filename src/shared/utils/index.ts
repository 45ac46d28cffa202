export * from './dates';
export * from './failures';
export * from './forms';
export * from './search';
export * from './text';
