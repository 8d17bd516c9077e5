export * from './createListeners';
export * from './errors';
export type * from './services';
export * from './ServicesContext';
