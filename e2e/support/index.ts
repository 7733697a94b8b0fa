export { waitFor } from '@fleet/backend/testing';
export * from './stage';
export * from './screen-faults';
