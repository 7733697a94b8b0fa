import { defineErrors } from '../common';

export const bookingsErrors = defineErrors({});
