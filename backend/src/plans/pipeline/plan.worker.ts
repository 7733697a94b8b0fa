import type { MessagePort } from 'node:worker_threads';
import { adoptCity, type City, type CityHandle, type TimeBand } from '@fleet/city';
import { LONGEST_WALK_M } from '@fleet/contracts';
import { openShift, searchShift, type ShiftOutcome } from './plan-shift';
import type { ShiftProblem } from './shift-problem';
import type { ShiftTask } from './shift-task';

export interface WarmUpCall {
  city: CityHandle;
  bands: TimeBand[];
}

export interface OpenCall {
  city: CityHandle;
  task: ShiftTask;
}

export interface SearchCall {
  city: CityHandle;
  prepared: ShiftProblem;
  seconds: number;
  /** Its first cell turns 1 to stop the search, which is too busy to read a message. */
  stopFlag: Int32Array;
  port: MessagePort;
}

export type SearchNews = { dayPiastres: number } | { checkpoint: ShiftOutcome };

const cities = new Map<string, City>();

/** A server never swaps a city's map while it runs, so each thread sets it up once. */
function cityOf(handle: CityHandle): City {
  const city = cities.get(handle.name) ?? adoptCity(handle);
  cities.set(handle.name, city);
  return city;
}

/** Sets up the parts of the city that planning uses, by using them. */
export function warmUp({ city: handle, bands }: WarmUpCall): void {
  const city = cityOf(handle);
  const { centre } = city.info;
  const { stops } = city.stopOptions([centre], { maxWalkM: LONGEST_WALK_M });
  city.describe(centre);
  for (const band of bands) city.table(stops, band);
}

export function open({ city, task }: OpenCall): ReturnType<typeof openShift> {
  return openShift(cityOf(city), task);
}

export function search({
  city,
  prepared,
  seconds,
  stopFlag,
  port,
}: SearchCall): Promise<ShiftOutcome> {
  const send = (news: SearchNews): void => port.postMessage(news);
  return searchShift(
    cityOf(city),
    prepared,
    { seconds },
    {
      onCost: (dayPiastres) => send({ dayPiastres }),
      onCheckpoint: (checkpoint) => send({ checkpoint }),
      shouldStop: () => Atomics.load(stopFlag, 0) === 1,
    },
  );
}
