import { defineNotices } from '../common';

export const organisationsNotices = defineNotices({});
