import { defineErrors } from '../common';

export const plansErrors = defineErrors({});
