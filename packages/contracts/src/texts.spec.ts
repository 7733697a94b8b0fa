import { readdirSync } from 'node:fs';
import { errorTexts, noticeTexts } from './texts';

const placeholders = (text) => [...new Set(JSON.stringify(text).match(/%\{\w+\}/g))].sort();

it.each(Object.entries({ ...errorTexts, ...noticeTexts }))(
  '%s says the same in both languages',
  (_code, { en, ar }) => {
    expect(JSON.stringify(ar)).toMatch(/\p{Script=Arabic}/u);
    expect(placeholders(ar)).toEqual(placeholders(en));
  },
);

it.each(['errors.ts', 'notices.ts'])('no two features use one code in their %s', (name) => {
  const files = readdirSync(__dirname, { recursive: true, encoding: 'utf8' }).filter((path) =>
    path.endsWith(name),
  );
  const codes = files.flatMap((path) =>
    Object.values(jest.requireActual(`./${path}`)).flatMap(Object.keys),
  );
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
