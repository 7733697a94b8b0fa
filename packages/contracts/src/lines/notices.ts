import { defineNotices } from '../common';

export const linesNotices = defineNotices({});
