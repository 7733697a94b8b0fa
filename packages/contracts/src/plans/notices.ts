import { defineNotices } from '../common';

export const plansNotices = defineNotices({});
