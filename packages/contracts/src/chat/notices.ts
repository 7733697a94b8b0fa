import { defineNotices } from '../common';

export const chatNotices = defineNotices({});
