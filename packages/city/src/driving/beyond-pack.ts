import type { City, LatLng } from '../city';

type Driving = Pick<City, 'route' | 'table'>;

/**
 * A pack knows nothing of the way to a point far from its roads, and a straight line there at the
 * pace of a back street would be hours out. Such trips take the outline's main roads instead.
 */
export function withOutlineBeyond(
  streets: () => Driving,
  outline: () => Driving,
  hasStreetsAt: (point: LatLng) => boolean,
): Driving {
  return {
    route: (from, to, band) =>
      (hasStreetsAt(from) && hasStreetsAt(to) ? streets : outline)().route(from, to, band),
    table(points, band) {
      const isMapped = points.map(hasStreetsAt);
      if (!isMapped.includes(false)) return streets().table(points, band);
      if (!isMapped.includes(true)) return outline().table(points, band);
      const table = outline().table(points, band);
      const mapped = [...points.keys()].filter((point) => isMapped[point]);
      const known = streets().table(
        points.filter((_, point) => isMapped[point]),
        band,
      );
      mapped.forEach((from, row) =>
        mapped.forEach((to, column) => {
          table.distanceM[from * table.size + to] = known.distanceM[row * known.size + column];
          table.durationS[from * table.size + to] = known.durationS[row * known.size + column];
        }),
      );
      return table;
    },
  };
}
