import './functionsEnvironment';

export * from './calls';
export {fetchPassView} from './client';
export * from './databaseUsage';
export * from './scenarios';
export * from './testCampus';
export * from './validCalls';
