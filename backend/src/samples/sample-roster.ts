import type { City } from '@fleet/city';
import type { LatLng, Names } from '@fleet/contracts';
import { unparse } from 'papaparse';
import { sampleName } from './sample-cities';

const peoplePerArea = 9;
const goldenAngle = 2.4;

/** A staff list as a company would upload it: two shifts, with homes spread round these places. */
export function writeSampleRoster(city: City, areas: (LatLng & { name: Names })[]): string {
  const rows = Array.from({ length: areas.length * peoplePerArea }, (_, index) => {
    const [area, turn] = [areas[index % areas.length], Math.floor(index / areas.length)];
    const reach = 0.002 * Math.sqrt(turn + 1);
    const spot = {
      lat: area.lat + reach * Math.sin(index * goldenAngle),
      lng: area.lng + reach * Math.cos(index * goldenAngle),
    };
    // A spot in the water has no walk to the middle of its area.
    const home = city.walk(spot, [area], 3000)[0] === null ? area : spot;
    return {
      'staff no': `S${1001 + index}`,
      name: sampleName(index + turn),
      'home address': area.name.en,
      shift: turn % 3 ? '08:00-16:00' : '10:00-18:00',
      lat: home.lat.toFixed(6),
      lng: home.lng.toFixed(6),
    };
  });
  return unparse(rows);
}
