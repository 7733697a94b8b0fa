import type { LatLng } from '@fleet/contracts';
import { useEffect, useRef, useState } from 'react';

const glideMs = 1200;
const frameMs = 40;

/** A position that eases to each new target, at a frame rate that cheap phones keep up with. */
export function useGlide({ lat, lng }: LatLng): LatLng {
  const [shown, setShown] = useState({ lat, lng });
  const latest = useRef(shown);
  useEffect(() => {
    const from = latest.current;
    if (from.lat === lat && from.lng === lng) return;
    const startMs = Date.now();
    const timer = setInterval(() => {
      const left = Math.max(0, 1 - (Date.now() - startMs) / glideMs) ** 2;
      latest.current = { lat: lat + (from.lat - lat) * left, lng: lng + (from.lng - lng) * left };
      setShown(latest.current);
      if (left === 0) clearInterval(timer);
    }, frameMs);
    return () => clearInterval(timer);
  }, [lat, lng]);
  return shown;
}
