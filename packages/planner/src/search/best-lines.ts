import type { LineCopy } from './draft';
import type { Search } from './search';

/** The best lines seen so far that keep every limit. */
export class BestLines {
  lines: LineCopy[] = [];
  value = Infinity;

  offer({ draft, objective }: Search): void {
    const total = objective.total();
    if (total >= this.value || !draft.keepsLimits()) return;
    const value = total + objective.discomfort();
    if (value >= this.value) return;
    this.value = value;
    this.lines = draft.copyLines();
  }

  adopt({ lines, value }: BestLines): void {
    this.lines = lines;
    this.value = value;
  }
}
