import { defineErrors } from '../common';

export const rentalsErrors = defineErrors({});
