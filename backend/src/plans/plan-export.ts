import { directions, pathOfRun } from '@fleet/contracts';
import type { FileReply, Language, LatLng, PlanDetail, PlanExportQuery } from '@fleet/contracts';
import { byId } from '../common/collections';
import { exportTable, type TableCell } from '../spreadsheets/export-table';

const TEXTS = {
  en: {
    header:
      'Name|Shift|Line|Line code|Vehicle|Pickup stop|Pickup time|Walk (m)|Lat|Lng|Drop-off stop|Drop-off time|Walk home (m)|Note',
    approximate: 'Approximate pin',
    unplaced: 'Not placed',
  },
  ar: {
    header:
      'الاسم|الوردية|الخط|كود الخط|المركبة|محطة الركوب|موعد الركوب|المشي (م)|خط العرض|خط الطول|محطة النزول|موعد النزول|المشي للبيت (م)|ملاحظة',
    approximate: 'موقع تقريبي',
    unplaced: 'بدون مقعد',
  },
};

export async function exportPlan(
  plan: PlanDetail,
  { format, language }: PlanExportQuery,
): Promise<FileReply> {
  const name = `plan-${plan.number}`;
  if (format === 'geojson') {
    const bytes = Buffer.from(JSON.stringify(asGeoJson(plan, language)));
    return { bytes, fileName: `${name}.geojson`, contentType: 'application/geo+json' };
  }
  const header = TEXTS[language].header.split('|');
  return exportTable({
    name,
    format,
    header,
    rows: asRows(plan, language),
    rightToLeft: language === 'ar',
  });
}

/** A row for each person, placed or not. */
function asRows(plan: PlanDetail, language: Language): TableCell[][] {
  const [people, shifts] = [byId(plan.people), byId(plan.shifts)];
  const who = (id: string): TableCell[] => {
    const person = people.get(id);
    return [person?.name ?? null, shifts.get(person?.shiftId ?? '')?.name ?? null];
  };
  const placed = plan.lines.flatMap(({ number, vehicleType, toSite, toHome }) => {
    const dropOffs = new Map(
      toHome.stops.flatMap(({ name, time, riders }) =>
        riders.map(({ id, walkM }) => [id, [name[language], time, walkM]]),
      ),
    );
    return toSite.stops.flatMap(({ name, time, lat, lng, riders }) =>
      riders.map(({ id, walkM }) => [
        ...who(id),
        ...[number, plan.approvals[number]?.code ?? null, vehicleType],
        ...[name[language], time, walkM, ...position({ lat, lng }).reverse()],
        ...(dropOffs.get(id) ?? []),
        people.get(id)?.approximate ? TEXTS[language].approximate : null,
      ]),
    );
  });
  const blanks = Array<TableCell>(11).fill(null);
  return [
    ...placed,
    ...plan.unplaced.map(({ id }) => [...who(id), ...blanks, TEXTS[language].unplaced]),
  ];
}

const position = ({ lat, lng }: LatLng): number[] =>
  [lng, lat].map((degrees) => Number(degrees.toFixed(6)));

/** Roads and stops, with no names or homes, so that it can be handed to a partner. */
function asGeoJson({ lines, shifts }: PlanDetail, language: Language): object {
  const feature = (type: string, coordinates: unknown, properties: object): object => ({
    type: 'Feature',
    geometry: { type, coordinates },
    properties,
  });
  const features = lines.flatMap((line) =>
    directions.flatMap((direction) => {
      const { number, vehicleType, seats, riderCount: riders } = line;
      const { stops, distanceM, rideS } = line[direction];
      const common = { line: number, direction, shift: byId(shifts).get(line.shiftId)?.name };
      return [
        feature('LineString', pathOfRun(line[direction]).map(position), {
          ...common,
          vehicleType,
          seats,
          riders,
          distanceM,
          rideS,
        }),
        ...stops.map((stop, order) =>
          feature('Point', position(stop), {
            ...common,
            order,
            name: stop.name[language],
            time: stop.time,
            riders: stop.riders.length,
          }),
        ),
      ];
    }),
  );
  return { type: 'FeatureCollection', features };
}
