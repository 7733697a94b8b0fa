export * from './alerts';
export * from './api';
