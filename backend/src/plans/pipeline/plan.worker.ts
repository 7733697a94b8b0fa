import type { MessagePort } from 'node:worker_threads';
import { adoptCity, type shareCity } from '@fleet/city';
import { openShift, searchShift, type ShiftOutcome } from './plan-shift';
import type { ShiftProblem } from './shift-problem';
import type { ShiftTask } from './shift-task';

type SharedCity = ReturnType<typeof shareCity>;

export interface OpenCall {
  city: SharedCity;
  task: ShiftTask;
}

export interface SearchCall {
  city: SharedCity;
  prepared: ShiftProblem;
  seconds: number;
  /** Its first cell turns 1 to stop the search, which is too busy to read a message. */
  stopFlag: Int32Array;
  port: MessagePort;
}

export type SearchNews = { dayPiastres: number } | { checkpoint: ShiftOutcome };

export function open({ city, task }: OpenCall): ReturnType<typeof openShift> {
  return openShift(adoptCity(city), task);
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
    adoptCity(city),
    prepared,
    { seconds },
    {
      onCost: (dayPiastres) => send({ dayPiastres }),
      onCheckpoint: (checkpoint) => send({ checkpoint }),
      shouldStop: () => Atomics.load(stopFlag, 0) === 1,
    },
  );
}
