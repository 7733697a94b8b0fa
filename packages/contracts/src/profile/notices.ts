import { defineNotices } from '../common';

export const profileNotices = defineNotices({});
