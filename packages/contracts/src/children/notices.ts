import { defineNotices } from '../common';

export const childrenNotices = defineNotices({});
