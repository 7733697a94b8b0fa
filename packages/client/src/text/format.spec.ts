import { formats } from './format';
import { defineMessages } from './messages';
import { words } from './words';

it("uses Arabic's plural forms", () => {
  expect([0, 1, 2, 3, 14, 100].map((count) => words.ar('seats', { count }))).toEqual([
    '0 مقعد',
    'مقعد واحد',
    'مقعدان',
    '3 مقاعد',
    '14 مقعدًا',
    '100 مقعد',
  ]);
});

it("keeps people's text as it is", () => {
  const messages = defineMessages({ en: { hello: 'Hi %{name}' }, ar: { hello: 'أهلًا %{name}' } });
  expect(messages.en('hello', { name: '$& <b>' })).toBe('Hi $& <b>');
});

it('keeps a phone number whole and in order', () => {
  expect(formats.ar.contact('+201001234567')).toBe('\u2066010\u00a00123\u00a04567\u2069');
});

it('formats money, lengths, times and weeks', () => {
  const { money, distance, duration, time, weekdays } = formats.en;
  expect([money(123450), money(500)]).toEqual(['EGP 1,234.50', 'EGP 5']);
  expect([distance(799.6), distance(12_340)]).toEqual(['800 m', '12.3 km']);
  expect([duration(20), duration(3600), duration(5400)]).toEqual(['0 min', '1 h', '1 h 30 min']);
  expect(time('2027-07-01T04:30:00Z')).toBe('07:30');
  expect([weekdays([0, 1, 2, 3, 4, 6]), weekdays([4, 0])]).toEqual(['Sat to Thu', 'Sun, Thu']);
});
