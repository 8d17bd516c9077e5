export * from './collections';
export type * from './documents';
export * from './ids';
export * from './reads';
export * from './sortByName';
export * from './statuses';
export * from './writes';
