import type { Position } from '@fleet/contracts';
import { useEffect, useState } from 'react';

export interface Replay {
  point: Position | undefined;
  index: number;
  isPlaying: boolean;
  seek(index: number): void;
  toggle(): void;
}

const frameMs = 400;

/** Any trip plays in about half a minute. */
const frames = 75;

export function useReplay(points: Position[]): Replay {
  const [{ index, isPlaying }, setState] = useState({ index: 0, isPlaying: false });
  const last = points.length - 1;

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => {
      setState((before) => {
        const next = Math.min(last, before.index + Math.ceil(last / frames));
        return { index: next, isPlaying: next < last };
      });
    }, frameMs);
    return () => clearInterval(timer);
  }, [isPlaying, last]);

  return {
    point: points[index],
    index,
    isPlaying,
    seek: (to) => setState({ index: to, isPlaying: false }),
    toggle: () => setState({ index: index < last ? index : 0, isPlaying: !isPlaying }),
  };
}
