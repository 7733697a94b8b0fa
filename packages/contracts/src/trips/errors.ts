import { defineErrors } from '../common';

export const tripsErrors = defineErrors({});
