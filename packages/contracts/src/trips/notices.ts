import { defineNotices } from '../common';

export const tripsNotices = defineNotices({});
