import { defineNotices } from '../common';

export const paymentsNotices = defineNotices({});
