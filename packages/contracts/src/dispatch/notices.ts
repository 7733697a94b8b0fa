import { defineNotices } from '../common';

export const dispatchNotices = defineNotices({});
