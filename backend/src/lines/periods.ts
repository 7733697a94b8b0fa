import { type ServiceDate, addServiceDays } from '@fleet/contracts';

export interface Period {
  fromDate: ServiceDate;
  /** Without it, the period has no end. */
  toDate?: ServiceDate | null;
}

/** What is left of each period outside a gap: nothing, one part or two. */
export function cutOut<Item extends Period>(periods: Item[], gap: Period): Item[] {
  return periods
    .flatMap((period): Item[] => {
      const { fromDate, toDate } = period;
      const before = {
        ...period,
        toDate: toDate && toDate < gap.fromDate ? toDate : addServiceDays(gap.fromDate, -1),
      };
      if (!gap.toDate) return [before];
      const resumes = fromDate > gap.toDate ? fromDate : addServiceDays(gap.toDate, 1);
      return [before, { ...period, fromDate: resumes }];
    })
    .filter(({ fromDate, toDate }) => !toDate || fromDate <= toDate);
}
