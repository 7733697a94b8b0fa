export * from './api';
export * from './views';
