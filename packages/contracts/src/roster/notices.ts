import { defineNotices } from '../common';

export const rosterNotices = defineNotices({});
