import { defineErrors } from '../common';

export const linesErrors = defineErrors({});
