import { defineEvent } from '../common/events';

/** A person's name or chosen name has changed. */
export const userRenamed = defineEvent<{ userId: string }>('userRenamed');

/** Emitted before the user's row is emptied. Every feature erases what it holds about them. */
export const accountDeleted = defineEvent<{ userId: string }>('accountDeleted');
