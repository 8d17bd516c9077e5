export * from './caller';
export * from './context';
export * from './createCallable';
export * from './Refusal';
