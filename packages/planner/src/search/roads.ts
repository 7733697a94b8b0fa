import type { Problem } from '../problem';

type Matrix = Problem['distanceM'];

const TILE = 32;
const STOP_ID_RANGE = 2 ** 16;

/** The problem's matrices, laid out for the search. */
export class Roads {
  readonly stopCount: number;
  readonly distanceM: Matrix;
  readonly durationS: Matrix;
  /** Legs into a stop, at `[to * toStride + from * fromStride]`. */
  inboundM: Matrix;
  inboundS: Matrix;
  toStride = 1;
  fromStride: number;
  private readonly neighbours: (Uint16Array | undefined)[];
  private readonly sortKeys: Float64Array;

  constructor({ stopCount, distanceM, durationS }: Problem) {
    this.stopCount = this.fromStride = stopCount;
    this.distanceM = this.inboundM = distanceM;
    this.durationS = this.inboundS = durationS;
    this.neighbours = Array.from({ length: stopCount }, () => undefined);
    this.sortKeys = new Float64Array(stopCount);
  }

  /** Makes inbound legs contiguous. It takes quadratic time, so the first plan does without it. */
  transpose(): void {
    this.inboundM = transposed(this.distanceM, this.stopCount);
    this.inboundS = transposed(this.durationS, this.stopCount);
    this.toStride = this.stopCount;
    this.fromStride = 1;
  }

  /** All stops, nearest first in whichever direction is shorter. Sorted on first use. */
  around(stop: number): Uint16Array {
    return (this.neighbours[stop] ??= this.sortAround(stop));
  }

  private sortAround(stop: number): Uint16Array {
    const { stopCount, sortKeys } = this;
    for (let other = 0; other < stopCount; other++) {
      const outM = this.distanceM[stop * stopCount + other];
      const inM = this.inboundM[stop * this.toStride + other * this.fromStride];
      sortKeys[other] = Math.round(Math.min(outM, inM, 1e10)) * STOP_ID_RANGE + other;
    }
    sortKeys.sort();
    const stops = new Uint16Array(stopCount);
    for (let rank = 0; rank < stopCount; rank++) {
      stops[rank] = sortKeys[rank] - Math.floor(sortKeys[rank] / STOP_ID_RANGE) * STOP_ID_RANGE;
    }
    return stops;
  }
}

function transposed(matrix: Matrix, size: number): Matrix {
  const result = matrix.slice();
  for (let tile = 0; tile < size; tile += TILE) {
    const end = Math.min(size, tile + TILE);
    for (let to = 0; to < size; to++) {
      for (let from = tile; from < end; from++) result[to * size + from] = matrix[from * size + to];
    }
  }
  return result;
}
