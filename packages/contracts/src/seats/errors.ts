import { defineErrors } from '../common';

export const seatsErrors = defineErrors({});
