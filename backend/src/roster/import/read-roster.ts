import { isServed } from '@fleet/contracts';
import type { CityName, ImportChoicesDto, ImportPreview, RosterField } from '@fleet/contracts';
import { guessFields } from './columns';
import type { Grid } from './read-grid';
import { readRows, unmappedFields } from './read-rows';
import { resolveShifts, type ShiftedRow, type SiteShift } from './resolve-shifts';

export interface ReadRoster extends Pick<
  ImportPreview,
  'columns' | 'unmapped' | 'shifts' | 'problems'
> {
  rows: ShiftedRow[];
}

/** A table as people with shifts. While a required column is unknown, it holds nobody. */
export function readRoster(
  grid: Grid,
  site: { city: CityName; shifts: SiteShift[] },
  choices: ImportChoicesDto = {},
): ReadRoster {
  const fields: RosterField[] = choices.fields ?? guessFields(grid.headings);
  const columns = grid.headings.map((heading, column) => ({
    heading: heading.slice(0, 80),
    field: fields[column] ?? 'ignore',
    samples: grid.rows.slice(0, 3).map(({ cells }) => (cells[column] ?? '').slice(0, 80)),
  }));
  const hasOneShift = site.shifts.length === 1;
  const unmapped = unmappedFields(fields, hasOneShift);
  if (unmapped.length > 0) return { columns, unmapped, rows: [], shifts: [], problems: [] };
  const { rows, problems } = readRows(grid, fields, {
    hasOneShift,
    isInArea: (point) => isServed(point, site.city),
  });
  return {
    columns,
    unmapped,
    problems,
    ...resolveShifts(rows, site.shifts, choices.shiftHours ?? []),
  };
}
