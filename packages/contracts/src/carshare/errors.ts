import { defineErrors } from '../common';

export const carshareErrors = defineErrors({});
