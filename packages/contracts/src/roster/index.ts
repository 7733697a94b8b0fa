export * from './import.types';
export * from './roster.types';
export * from './dtos';
export * from './api';
export * from './errors';
export * from './row-problems';
