import { defineErrors } from '../common';

export const childrenErrors = defineErrors({});
