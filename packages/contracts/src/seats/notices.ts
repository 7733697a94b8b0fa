import { defineNotices } from '../common';

export const seatsNotices = defineNotices({});
