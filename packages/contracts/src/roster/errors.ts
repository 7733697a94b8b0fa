import { defineErrors } from '../common';

export const rosterErrors = defineErrors({});
