export * from './api';
export * from './boarding-pass';
export * from './dtos';
export * from './views';
