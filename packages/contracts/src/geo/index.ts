export * from './geometry';
export * from './service-areas';
export * from './errors';
export * from './api';
