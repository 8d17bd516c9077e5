export * from './contexts';
export type {Session} from './openSession';
export * from './sessionManager';
