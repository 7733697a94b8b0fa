import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const source = join(__dirname, '../../mobile/src');
const opensView = /\s<(Page|ListPage|MapPage|PageFrame|PinPicker|Dialog|Modal)\b|\bask\(/;

/** The frames that the others are made of, and the screen that only a crash shows. */
const notViews = ['Page', 'ListPage', 'Dialog', 'Prompts', 'ask', 'CrashScreen'];

/** The functions of the app that draw a page, sheet or dialog, or ask a question in one. */
export function listViews(): string[] {
  return readdirSync(source, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('.spec.'))
    .flatMap((file) => readFileSync(join(source, file), 'utf8').split(/^(?:export )?function /m))
    .filter((code) => opensView.test(code))
    .map((code) => /^\w+/.exec(code)[0])
    .filter((name) => !notViews.includes(name));
}
