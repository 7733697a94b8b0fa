import { defineErrors } from '../common';

export const dispatchErrors = defineErrors({});
