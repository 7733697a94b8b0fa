import { defineErrors } from '../common';

export const chatErrors = defineErrors({});
