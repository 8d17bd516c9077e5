export * from './collections';
export type * from './documents';
export * from './ids';
export * from './statuses';
