import { defineErrors } from '../common';

export const membersErrors = defineErrors({});
