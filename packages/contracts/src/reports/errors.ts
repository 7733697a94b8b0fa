import { defineErrors } from '../common';

export const reportsErrors = defineErrors({});
