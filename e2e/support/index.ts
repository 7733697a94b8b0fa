export { waitFor } from '@fleet/backend/testing';
export * from './stage';
