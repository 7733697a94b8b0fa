import { longestRideS, notPlacedTexts, planFigures, savingShare } from '@fleet/contracts';
import type { PlanInputs, PlannedRun, RowProblem } from '@fleet/contracts';
import { byId } from '../common/collections';
import type { PlanOutcome } from '../plans/pipeline/plan-job';

export function planAsJson(
  { people, shifts }: PlanInputs,
  outcome: PlanOutcome,
  extra: { estimated: boolean; problems: RowProblem[] },
): object {
  const [personById, shiftById] = [byId(people), byId(shifts)];
  const run = ({ rideS, distanceM, siteTime, stops }: PlannedRun): object => ({
    rideS,
    distanceM,
    siteTime,
    stops: stops.map(({ name, lat, lng, time, riders }) => ({
      ...{ name: name.en, nameAr: name.ar, lat, lng, time },
      riders: riders.map(({ id, walkM }) => {
        const { name, approximate, home } = personById.get(id) ?? {};
        return { name, walkM, row: Number(id), home, approximate };
      }),
    })),
  });
  return {
    costEgp: planFigures(outcome, shifts).dayPiastres / 100,
    clusteringCostEgp: outcome.clustering && outcome.clustering.dayPiastres / 100,
    estimated: extra.estimated,
    lines: outcome.lines.map((line) => ({
      number: line.number,
      shift: shiftById.get(line.shiftId)?.name,
      vehicleType: line.vehicleType,
      seats: line.seats,
      costEgp: line.dayPiastres / 100,
      lowFill: line.lowFill,
      ...run(line.toSite),
      homeward: run(line.toHome),
    })),
    unplaced: outcome.unplaced.map(({ id, ...why }) => ({
      name: personById.get(id)?.name,
      row: Number(id),
      ...why,
    })),
    rowProblems: extra.problems,
  };
}

export function planAsText({ people, shifts }: PlanInputs, outcome: PlanOutcome): string {
  const [personById, shiftById] = [byId(people), byId(shifts)];
  const figures = planFigures(outcome, shifts);
  const saving = savingShare(figures, outcome.clustering);
  const pounds = (piastres: number): string =>
    `EGP ${Math.round(piastres / 100).toLocaleString('en')}`;
  return [
    ...outcome.lines.flatMap((line) => [
      `Line ${line.number}, ${shiftById.get(line.shiftId)?.name}: ${line.vehicleType}, ${line.riderCount} of ${line.seats} seats, ` +
        `up to ${Math.ceil(longestRideS(line) / 60)} min, ${pounds(line.dayPiastres)} a day`,
      ...line.toSite.stops.map(
        ({ time, name, riders }) => `  ${time}  ${name.en} (${riders.length})`,
      ),
      `  ${line.toSite.siteTime}  At the site. Leaves for home at ${line.toHome.siteTime}.\n`,
    ]),
    ...outcome.unplaced.map(
      ({ id, reason }) =>
        `Not placed: ${personById.get(id)?.name} (row ${id}): ${notPlacedTexts[reason].en}`,
    ),
    `${figures.placed} of ${people.length} people on ${figures.lineCount} lines, ${pounds(figures.dayPiastres)} a day` +
      (saving === null ? '.' : `, ${(saving * 100).toFixed(1)} % under nearest-home clustering.`),
  ].join('\n');
}
