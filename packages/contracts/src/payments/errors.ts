import { defineErrors } from '../common';

export const paymentsErrors = defineErrors({});
