import { defineNotices } from '../common';

export const bookingsNotices = defineNotices({});
