import { parentPort, workerData } from 'node:worker_threads';
import { solveAlone } from './solve-alone';
import type { WorkerInput, WorkerReport } from './threads';

const { problem, job, stopFlag } = workerData as WorkerInput;
const send = (report: WorkerReport): void => parentPort?.postMessage(report);

// A failure is left unhandled, which raises it as the worker's error in the parent.
void solveAlone(problem, {
  ...job,
  onBetter: (found) => send({ ...found, final: false }),
  share: () => new Promise((resolve) => parentPort?.once('message', resolve)),
  shouldStop: () => Atomics.load(stopFlag, 0) !== 0,
}).then((found) => send({ ...found, final: true }));
