import { defineNotices } from '../common';

export const trackingNotices = defineNotices({});
