import { useFormat } from '@fleet/client';
import {
  pathOfRun,
  type Direction,
  type LatLng,
  type PlanDetail,
  type PlannedLine,
} from '@fleet/contracts';
import { useMemo, type ReactNode } from 'react';
import { MapView, type MapDot, type MapRoute } from '../../../kit';
import { colors } from '../../../theme';
import { colorOf } from './parts';

interface Props {
  plan: PlanDetail;
  lines: PlannedLine[];
  direction: Direction;
  height: number;
  selected?: PlannedLine;
  onSelect?: (number: number | null) => void;
  onStopMove?: (stop: number, to: LatLng) => void;
}

/** Beyond this, dashes and rings on every line hide the streets. */
const FEW_LINES = 16;

/** Every id starts with the line's number, so that a click on anything chooses the line. */
function drawLine(
  line: PlannedLine,
  direction: Direction,
  homes: Map<string, LatLng | null>,
  inDetail: boolean,
): { road: MapRoute; dots: MapDot[] } {
  const [id, color, run] = [String(line.number), colorOf(line), line[direction]];
  const dots = run.stops.flatMap(({ lat, lng, riders }): MapDot[] => [
    ...riders.map((rider): MapDot => ({
      ...(homes.get(rider.id) ?? { lat, lng }),
      id,
      color,
      kind: 'home',
    })),
    ...(inDetail ? [{ lat, lng, id, color, kind: 'stop' as const }] : []),
  ]);
  return { road: { id, color, path: pathOfRun(run), dashed: !line.approved && inDetail }, dots };
}

export function PlanMap({
  plan,
  lines,
  direction,
  height,
  selected,
  onSelect,
  onStopMove,
}: Props): ReactNode {
  const format = useFormat();
  const { people, site, siteName, unplaced } = plan;
  const homes = useMemo(() => new Map(people.map(({ id, home }) => [id, home])), [people]);
  const isFew = lines.length <= FEW_LINES;
  const all = useMemo(() => {
    const drawn = lines.map((line) => drawLine(line, direction, homes, isFew));
    const leftOut = unplaced.flatMap(({ id }): MapDot[] => {
      const home = homes.get(id);
      return home
        ? [{ ...home, id: `0 ${id}`, kind: 'home', color: colors.danger, label: '!' }]
        : [];
    });
    const siteDot: MapDot = { ...site, id: '0', kind: 'site', label: siteName };
    const points = [...drawn.flatMap(({ dots }) => dots), ...leftOut, siteDot];
    return { routes: drawn.map(({ road }) => road), points, siteDot };
  }, [lines, direction, homes, isFew, unplaced, site, siteName]);

  const focus = useMemo(() => {
    if (!selected) return undefined;
    const { road, dots } = drawLine(selected, direction, homes, isFew);
    const walks = selected[direction].stops.flatMap((stop) =>
      stop.riders.map(({ id }) => ({
        id,
        path: [homes.get(id) ?? stop, stop],
        color: colors.text,
        dimmed: true,
      })),
    );
    return { routes: [road, ...walks], points: [...dots, all.siteDot] };
  }, [selected, direction, homes, isFew, all.siteDot]);

  const stops = selected?.[direction].stops;
  const pins = stops?.map(({ lat, lng, name }, index) => ({
    lat,
    lng,
    id: String(index),
    text: String(index + 1),
    title: format.name(name),
    color: selected && colorOf(selected),
  }));
  return (
    <MapView
      city={plan.city}
      height={height}
      routes={all.routes}
      points={all.points}
      focus={focus}
      pins={pins}
      fitTo={stops ?? all.points}
      fitKey={`${selected?.number} ${lines.at(0)?.shiftId}`}
      onClick={(_, hit) => hit && onSelect?.(Number.parseInt(hit.id, 10) || null)}
      onPinMove={onStopMove && ((id, to) => onStopMove(Number(id), to))}
    />
  );
}
