import { addServiceDays } from '@fleet/contracts';
import fc from 'fast-check';
import { readTypedDate, writeTypedDate } from './typed-date';

describe('a typed date', () => {
  it.each(['6/1/2027', '06-01-2027', ' 6.1.2027 ', '٠٦/٠١/٢٠٢٧', '2027/1/6', '2027-01-06'])(
    'reads %s as the sixth of January',
    (text) => expect(readTypedDate(text)).toBe('2027-01-06'),
  );

  it.each(['', '6/1', '6/1/27', '31/2/2027', '1/13/2027', '6/1/2027/1', 'a/b/2027'])(
    'refuses "%s"',
    (text) => expect(readTypedDate(text)).toBeNull(),
  );

  it('reads back what it writes', () => {
    const dates = fc.nat(3650).map((days) => addServiceDays('2024-01-01', days));
    fc.assert(
      fc.property(dates, (date) => readTypedDate(writeTypedDate(date)) === date),
      { seed: 1 },
    );
  });
});
