import type { ServiceDate } from '@fleet/contracts';

/** Prisma reads and writes a DATE column as midnight UTC. */
export const toDbDate = (date: ServiceDate): Date => new Date(date);

export const fromDbDate = (date: Date): ServiceDate => date.toISOString().slice(0, 10);
