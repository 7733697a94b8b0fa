import { defineErrors } from '../common';

export const requestsErrors = defineErrors({});
