export * from './dates';
export * from './search';
export * from './text';
