import { defineNotices } from '../common';

export const historyNotices = defineNotices({});
