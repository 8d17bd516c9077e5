import './functionsEnvironment';

export * from './databaseUsage';
export * from './testCampus';
