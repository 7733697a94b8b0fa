import { defineNotices } from '../common';

export const carshareNotices = defineNotices({});
