import { defineNotices } from '../common';

export const reportsNotices = defineNotices({});
