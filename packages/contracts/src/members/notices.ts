import { defineNotices } from '../common';

export const membersNotices = defineNotices({});
