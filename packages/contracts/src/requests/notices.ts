import { defineNotices } from '../common';

export const requestsNotices = defineNotices({});
