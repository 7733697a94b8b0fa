import { defineNotices } from '../common';

export const rentalsNotices = defineNotices({});
