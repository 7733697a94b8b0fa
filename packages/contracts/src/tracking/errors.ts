import { defineErrors } from '../common';

export const trackingErrors = defineErrors({});
