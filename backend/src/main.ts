#!/usr/bin/env node
import { Command } from 'commander';
import { cityCommand } from './cli/city.command';
import { demoCommand } from './cli/demo.command';
import { geocodeCommand } from './cli/geocode.command';
import { operatorCommand } from './cli/operator.command';
import { tell } from './cli/output';
import { planCommand } from './cli/plan.command';
import { serveCommand, workerCommand } from './cli/serve.command';
import { solveCommand } from './cli/solve.command';

// npm runs scripts in the project's root; paths are meant from where the user stands.
if (process.env.npm_lifecycle_event === 'fleet') process.chdir(process.env.INIT_CWD ?? '.');

const fleet = new Command('fleet').description('Ride Sharing Fleet');
for (const command of [
  demoCommand,
  serveCommand,
  workerCommand,
  operatorCommand,
  cityCommand,
  geocodeCommand,
  planCommand,
  solveCommand,
]) {
  fleet.addCommand(command);
}

fleet.parseAsync().catch((error: Error) => {
  tell(error.message);
  process.exit(1);
});
