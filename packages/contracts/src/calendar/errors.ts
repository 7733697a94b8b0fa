import { defineErrors } from '../common';

export const calendarErrors = defineErrors({});
