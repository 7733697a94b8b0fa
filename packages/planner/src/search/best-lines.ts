import { copyLines, type LineCopy } from './line-copy';
import type { Search } from './search';

export interface FoundLines {
  lines: LineCopy[];
  value: number;
  unseated: number;
}

/** The best lines seen so far that keep every limit. */
export class BestLines implements FoundLines {
  lines: LineCopy[] = [];
  value = Infinity;
  unseated = 0;

  offer({ draft, objective }: Search): void {
    if (draft.faulty.size > 0) return;
    const value = objective.total();
    if (value >= this.value) return;
    this.value = value;
    this.lines = copyLines(draft);
    this.unseated = draft.seating.waitingCount;
  }

  adopt({ lines, value, unseated }: FoundLines): void {
    this.lines = lines;
    this.unseated = unseated;
    this.value = value;
  }
}
