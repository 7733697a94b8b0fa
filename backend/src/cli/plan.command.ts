import { readFileSync } from 'node:fs';
import {
  PlanSettingsDto,
  checkDto,
  describeError,
  examplePlanSettings,
  isServed,
  latinDigits,
  officeWeek,
  rowProblemTexts,
} from '@fleet/contracts';
import type { CityName, LatLng, PlanInputs, PlanSettings } from '@fleet/contracts';
import { Command, InvalidArgumentError } from 'commander';
import { isEstimated } from '../plans/estimated';
import { freshJob } from '../plans/pipeline/plan-job';
import { PlanningPool } from '../plans/pipeline/planning-pool';
import { matchPeople } from '../roster/import/match-people';
import { readGrid } from '../roster/import/read-grid';
import { readRoster } from '../roster/import/read-roster';
import { homeOf, isApproximate, locateHome } from '../roster/locate-homes';
import { cityOption, numberBetween } from './options';
import { tell } from './output';
import { planAsJson, planAsText } from './plan-report';
import { openCityOrOutline, readRosterFile } from './roster-file';

interface PlanOptions {
  city: CityName;
  site: LatLng;
  seconds: number;
  seed: number;
  maxRide?: number;
  maxWalk?: number;
  settings?: string;
  json?: boolean;
}

function parsePoint(text: string): LatLng {
  const numbers = /^\s*(-?[\d.]+)\s*,\s*(-?[\d.]+)\s*$/
    .exec(latinDigits(text))
    ?.slice(1)
    .map(Number);
  if (!numbers?.every(Number.isFinite))
    throw new InvalidArgumentError('Give it as 30.0735,31.0175.');
  return { lat: numbers[0], lng: numbers[1] };
}

function settingsOf(options: PlanOptions): PlanSettings {
  const own: object = options.settings
    ? JSON.parse(new TextDecoder().decode(readFileSync(options.settings)))
    : {};
  const checked = checkDto(PlanSettingsDto, {
    ...examplePlanSettings,
    ...own,
    ...(options.maxRide && { maxRideMin: options.maxRide }),
    ...(options.maxWalk && { maxWalkM: options.maxWalk }),
  });
  if (checked.faults)
    throw new Error(
      checked.faults.map((fault) => `${fault.path}: ${describeError(fault, 'en')}`).join('\n'),
    );
  if (!('vehicleTypes' in own)) tell('Costs are at example rates. Give your own with --settings.');
  return { ...checked.value, searchS: options.seconds };
}

async function planRoster(path: string, options: PlanOptions): Promise<void> {
  if (!isServed(options.site, options.city))
    throw new Error(`The site is outside service area of ${options.city}.`);
  const roster = await readRosterFile(path, async (bytes) =>
    readRoster(await readGrid(bytes), { city: options.city, shifts: [] }),
  );
  if (roster.unmapped.length > 0)
    throw new Error(`${path} has no column headed ${roster.unmapped.join(' or ')}.`);
  const { added: rows, duplicates } = matchPeople(roster.rows, []);
  for (const { row, cause, value, skipped } of roster.problems) {
    tell(`Row ${row}${skipped ? ' is left out' : ''}: ${rowProblemTexts[cause].en} (${value})`);
  }
  for (const { row, sameAs } of duplicates)
    tell(`Row ${row.row} is left out: it repeats row ${sameAs.row}.`);
  if (rows.length === 0) throw new Error(`${path} has no row that can be planned.`);
  for (const { name, startTime, endTime } of roster.shifts.filter(({ assumed }) => assumed)) {
    tell(
      `Shift "${name}" is taken as ${startTime}-${endTime}. If that is wrong, write its hours in the file.`,
    );
  }

  const city = openCityOrOutline(options.city);
  const inputs: PlanInputs = {
    site: options.site,
    settings: settingsOf(options),
    rotationFrom: null,
    shifts: roster.shifts.map(({ name, startTime, endTime }, index) => ({
      id: String(index),
      name,
      startTime,
      endTime,
      days: officeWeek,
      rotatesWith: [],
    })),
    people: rows.map((row) => {
      const pin = locateHome(city, row);
      const shiftId = String(roster.shifts.indexOf(row.shift));
      return {
        id: String(row.row),
        name: row.name,
        shiftId,
        home: homeOf(pin),
        approximate: isApproximate(pin),
        household: null,
      };
    }),
  };
  tell(`Planning ${rows.length} people for ${options.seconds} s.`);
  const pool = new PlanningPool();
  const outcome = await pool.plan(city, freshJob(inputs, options.seed)).finally(() => pool.close());
  const extra = { estimated: isEstimated(city, inputs), problems: roster.problems };
  process.stdout.write(
    `${options.json ? JSON.stringify(planAsJson(inputs, outcome, extra)) : planAsText(inputs, outcome)}\n`,
  );
}

export const planCommand = new Command('plan')
  .description('plan the lines for a roster, with no server')
  .argument('<roster>', 'a CSV or .xlsx file with name, home address and shift')
  .addOption(cityOption())
  .requiredOption('--site <lat,lng>', 'the workplace, campus or school', parsePoint)
  .option('--seconds <n>', 'how long to search', numberBetween(0, 86_400), 10)
  .option('--seed <n>', 'the random seed', numberBetween(0, 2 ** 31), 1)
  .option('--max-ride <minutes>', 'the longest ride (default: 90)', numberBetween(10, 240))
  .option('--max-walk <metres>', 'the longest walk (default: 800)', numberBetween(100, 800))
  .option('--settings <file>', 'JSON with vehicle types, rates and other settings')
  .option('--json', 'print the plan as JSON')
  .action(planRoster);
