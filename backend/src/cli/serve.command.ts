import { Command } from 'commander';
import { readSettings } from '../settings/settings';
import { tell } from './output';

export const serveCommand = new Command('serve')
  .description('run the server for real people, on PostgreSQL')
  .action(async () => {
    const settings = readSettings('serve');
    const { boot } = await import('./boot.js');
    const app = await boot(settings);
    await app.listen(settings.env.PORT, settings.env.HOST);
    tell(`The server is ready at ${await app.getUrl()}`);
  });

export const workerCommand = new Command('worker')
  .description('run plans, pushes and timed jobs, and serve no requests')
  .action(async () => {
    const settings = readSettings('serve', { ...process.env, RUN_JOBS: 'true' });
    if (!settings.env.REDIS_URL)
      throw new Error("A worker needs REDIS_URL to reach people's sockets.");
    const { boot } = await import('./boot.js');
    await (await boot(settings)).init();
    tell('The worker is ready.');
  });
