import { defineErrors } from '../common';

export const profileErrors = defineErrors({});
