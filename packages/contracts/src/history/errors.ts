import { defineErrors } from '../common';

export const historyErrors = defineErrors({});
