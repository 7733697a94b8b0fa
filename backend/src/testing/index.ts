export * from '../common/api-caller';
export * from './fleet-process';
export * from './local-servers';
export * from './processes';
export * from './proxy';
export * from './test-app';
