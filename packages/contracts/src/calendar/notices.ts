import { defineNotices } from '../common';

export const calendarNotices = defineNotices({});
