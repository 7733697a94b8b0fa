import { checkPass, passTextOf } from './boarding-pass';

const mona = { memberRef: '10ab23ff-0000-4000-8000-000000000001', status: 'pending' } as const;
const omar = { memberRef: '99cd45ff-0000-4000-8000-000000000002', status: 'picked_up' } as const;

it.each([passTextOf(mona.memberRef), '10AB23', '1oa b23', '١٠ab-٢٣'])('admits %s', (text) => {
  expect(checkPass(text, [omar, mona])).toEqual({ verdict: 'valid', passenger: mona });
});

it('admits someone who was marked as a no-show and then came', () => {
  expect(checkPass('10AB23', [{ ...mona, status: 'no_show' }]).verdict).toBe('valid');
});

it('tells a used pass, a pass for another trip and other text apart', () => {
  expect(checkPass('99CD45', [omar, mona])).toEqual({ verdict: 'alreadyUsed', passenger: omar });
  expect(checkPass(passTextOf(mona.memberRef), [omar]).verdict).toBe('otherTrip');
  expect(checkPass('10AB23', [omar]).verdict).toBe('otherTrip');
  expect(checkPass('a shop receipt', [mona]).verdict).toBe('unreadable');
});
