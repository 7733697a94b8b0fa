import { hasBit, listBits } from './bits';
import type { Draft } from './draft';
import { NONE } from './model';

/** A line on its own, outside any draft. */
export interface LineCopy {
  readonly id: number;
  readonly type: number;
  readonly stops: number[];
  readonly riders: number[];
  readonly cost: number;
}

/** The lines in use, as last committed. */
export function copyLines({ lines, model }: Draft): LineCopy[] {
  const copies: LineCopy[] = [];
  for (const line of lines) {
    if (line.size === 0) continue;
    line.copy ??= {
      id: line.id,
      type: line.type,
      stops: line.listStops(),
      riders: listBits(line.riders),
      cost: model.vehicleCost(line.type, line.lengthM),
    };
    copies.push(line.copy);
  }
  return copies;
}

/**
 * Puts these lines in place of the draft's. Where two claim one rider, number or last vehicle, or a
 * stop that only one may serve, the earlier wins.
 */
export function layLines(draft: Draft, copies: LineCopy[]): void {
  const { lines, idle, seating, callers, model } = draft;
  for (const line of lines) if (line.type !== NONE) draft.clearLine(line);
  for (const copy of copies) {
    const type = idle[copy.type] >= 1 ? copy.type : idle.findLastIndex((count) => count >= 1);
    if (type === NONE) return;
    const line = lines.at(copy.id)?.type === NONE ? lines[copy.id] : draft.spareLine();
    draft.setType(line, type);
    for (const stop of copy.stops) {
      if (!model.oneLinePerStop || callers.count[stop] === 0) draft.addStop(line, line.size, stop);
    }
    const isWhole = line.size === copy.stops.length;
    for (const rider of copy.riders) {
      if (!hasBit(seating.waiting, rider)) continue;
      if (
        isWhole ||
        model.reach.listOptions(rider).some((stop) => line.positionOf(stop) !== NONE)
      ) {
        seating.board(rider, line);
      }
    }
    draft.tidy(line);
  }
}
