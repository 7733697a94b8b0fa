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

/** Beyond this, dashes and rings on every line hide the streets, so only the chosen line has them. */
const FEW_LINES = 16;

/** Every id drawn starts with its line's number, so that a click on anything chooses the line. */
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
  const paths = useMemo(() => lines.map((line) => pathOfRun(line[direction])), [lines, direction]);

  const routes = useMemo((): MapRoute[] => {
    const roads = lines.map((line, index) => ({
      id: String(line.number),
      path: paths[index],
      color: colorOf(line),
      dashed: !line.approved && lines.length <= FEW_LINES,
      dimmed: selected && line !== selected,
    }));
    const walks = (selected?.[direction].stops ?? []).flatMap((stop) =>
      stop.riders.map(({ id }) => ({
        id: `${selected?.number} ${id}`,
        path: [homes.get(id) ?? stop, stop],
        color: colors.text,
        dimmed: true,
      })),
    );
    return [...roads, ...walks];
  }, [lines, paths, selected, direction, homes]);

  const points = useMemo((): MapDot[] => {
    const onLines = lines.flatMap((line) => {
      const look = { color: colorOf(line), dimmed: selected && line !== selected };
      return line[direction].stops.flatMap(({ lat, lng, riders }, index): MapDot[] => [
        ...riders.map(({ id }) => ({
          ...(homes.get(id) ?? { lat, lng }),
          ...look,
          id: `${line.number} ${id}`,
          kind: 'home' as const,
        })),
        ...(lines.length <= FEW_LINES
          ? [{ lat, lng, ...look, id: `${line.number} ${index}`, kind: 'stop' as const }]
          : []),
      ]);
    });
    const leftOut = unplaced.flatMap(({ id }): MapDot[] => {
      const home = homes.get(id);
      return home
        ? [{ ...home, id: `0 ${id}`, kind: 'home', color: colors.danger, label: '!' }]
        : [];
    });
    return [...onLines, ...leftOut, { ...site, id: '0', kind: 'site', label: siteName }];
  }, [lines, selected, direction, homes, unplaced, site, siteName]);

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
      routes={routes}
      points={points}
      pins={pins}
      fitTo={stops ?? points}
      fitKey={`${selected?.number} ${lines.at(0)?.shiftId}`}
      onClick={(_, hit) => hit && onSelect?.(Number.parseInt(hit.id, 10) || null)}
      onPinMove={onStopMove && ((id, to) => onStopMove(Number(id), to))}
    />
  );
}
