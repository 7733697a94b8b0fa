import { formatContact, parseContact } from '@fleet/contracts';
import { Command } from 'commander';
import { readSettings } from '../settings/settings';
import { tell } from './output';

async function addOperator(typed: string): Promise<void> {
  const contact = parseContact(typed);
  if (!contact) throw new Error(`"${typed}" is not an Egyptian mobile number or an email address.`);
  const mode = process.env.DATABASE_URL ? 'serve' : 'demo';
  const settings = readSettings(mode, { ...process.env, RUN_JOBS: 'false', LOG_LEVEL: 'error' });
  const { boot } = await import('./boot.js');
  const { UsersService } = await import('../users/users.service.js');
  const { AuditService } = await import('../audit/audit.service.js');
  const app = await (await boot(settings)).init();
  const users = app.get(UsersService);
  const { id } = await users.grant((await users.ensure(contact)).id, { role: 'operator' });
  await app.get(AuditService).record({
    actorId: null,
    action: 'operator.added',
    label: { en: 'Added an operator', ar: 'إضافة مشغّل' },
    subjectId: id,
  });
  await app.close();
  tell(`${formatContact(contact)} can now sign in as an operator.`);
}

export const operatorCommand = new Command('operator').description("the platform's own staff");

operatorCommand
  .command('add <phone-or-email>')
  .description("make someone an operator, in DATABASE_URL or else in the demo's database")
  .action(addOperator);
