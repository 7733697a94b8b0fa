import { straightM, type LatLng } from '@fleet/contracts';
import { useReducedMotion } from '@mantine/hooks';
import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import { useEffect, useRef } from 'react';
import { pointFeatures } from './overlay';
import type { MapVehicle } from './types';

const GLIDE_MS = 900;

/** Moves each vehicle from where it is drawn to its new place, rather than jumping there. */
export function useGlidingVehicles(map: MapLibre | null, vehicles: MapVehicle[]): void {
  const drawn = useRef(new Map<string, LatLng>());
  const still = useReducedMotion();

  useEffect(() => {
    const source = map?.getSource<GeoJSONSource>('vehicles');
    if (!source) return;
    const origins = drawn.current;
    const hasMoved = (to: MapVehicle): boolean => straightM(origins.get(to.id) ?? to, to) > 1;
    const glides = !still && vehicles.some(hasMoved);
    const startMs = performance.now();
    let frame = 0;
    const draw = (): void => {
      const share = glides ? Math.min(1, (performance.now() - startMs) / GLIDE_MS) : 1;
      const moved = vehicles.map((to) => {
        const { lat, lng } = origins.get(to.id) ?? to;
        return { ...to, lat: lat + (to.lat - lat) * share, lng: lng + (to.lng - lng) * share };
      });
      drawn.current = new Map(moved.map((vehicle) => [vehicle.id, vehicle]));
      void source.setData(pointFeatures(moved));
      if (share < 1) frame = requestAnimationFrame(draw);
    };
    draw();
    return () => cancelAnimationFrame(frame);
  }, [map, vehicles, still]);
}
