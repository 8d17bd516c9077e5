export * from './apiClient';
export * from './errors';
export * from './replyCache';
