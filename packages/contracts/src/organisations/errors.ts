import { defineErrors } from '../common';

export const organisationsErrors = defineErrors({});
