export * from './errors';
export * from './api';
export * from './samples-api';
