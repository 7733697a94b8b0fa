import { readFileSync, statSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parseProblem, solve } from '@fleet/planner';
import { Command } from 'commander';
import { numberBetween } from './options';
import { tell } from './output';

const maxProblemBytes = 500 * 1024 * 1024;

function readProblemFile(path: string): unknown {
  if (statSync(path).size > maxProblemBytes) throw new Error(`${path} is over 500 MB.`);
  const stored = readFileSync(path);
  try {
    const bytes = path.endsWith('.gz')
      ? gunzipSync(stored, { maxOutputLength: maxProblemBytes })
      : stored;
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw new Error(`${path} cannot be read as JSON: ${(cause as Error).message}`, { cause });
  }
}

export const solveCommand = new Command('solve')
  .description('solve a problem that brings its own matrices, and print the plan')
  .argument('<problem>', 'a .json or .json.gz file')
  .option('--seconds <n>', 'how long to search', numberBetween(0, 86_400), 10)
  .option('--threads <n>', 'how many threads to search on', numberBetween(1, 64), 1)
  .option('--seed <n>', 'the random seed', numberBetween(0, 2 ** 31), 1)
  .action(async (path: string, options: { seconds: number; threads: number; seed: number }) => {
    const { seconds, threads, seed } = options;
    const problem = parseProblem(readProblemFile(path));
    const plan = await solve(problem, { seed, threads: Math.floor(threads), budget: { seconds } });
    tell(
      `${plan.lines.length} lines cost ${plan.cost.toFixed(2)}; ${plan.unplaced.length} not placed.`,
    );
    process.stdout.write(`${JSON.stringify(plan)}\n`);
  });
