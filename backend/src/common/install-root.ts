import { resolve } from 'node:path';

/** The folder that holds `backend/`, `admin/` and `mobile/`. */
export const installRoot = resolve(__dirname, '../../..');
