import fc from 'fast-check';
import { matchPeople } from './match-people';

const person = (name: string, address: string, more = {}) => ({
  name,
  address,
  staffNo: null,
  phone: null,
  ...more,
});
const asRows = (list) => list.map((each, row) => ({ ...each, row }));
const asStored = (list) => list.map((each, id) => ({ ...each, id: String(id) }));
const match = (file, roster, answers = []) => matchPeople(asRows(file), asStored(roster), answers);

const anyPeople = fc.array(
  fc.record({
    staffNo: fc.constantFrom(null, null, '1', '2', '3'),
    name: fc.constantFrom('أحمد علي', 'منى', 'Omar'),
    phone: fc.constantFrom(null, '+201000000001', '+201000000002'),
    address: fc.constantFrom('Dokki', 'Maadi', ''),
  }),
  { maxLength: 12 },
);

describe('matching rows to people', () => {
  it('accounts for every row once, and pairs nobody twice', () =>
    fc.assert(
      fc.property(anyPeople, anyPeople, (file, roster) => {
        const { matched, added, unsure, duplicates } = match(file, roster);
        const rows = [...added, ...[...matched, ...unsure, ...duplicates].map(({ row }) => row)];
        expect(rows.map(({ row }) => row).sort((a, b) => a - b)).toEqual([...file.keys()]);
        expect(new Set(matched.map(({ person }) => person)).size).toBe(matched.length);
      }),
      { seed: 1 },
    ));

  it('finds nothing new, unsure or missing when a file is imported again', () =>
    fc.assert(
      fc.property(anyPeople, (file) => {
        expect(match(file, match(file, []).added)).toMatchObject({
          added: [],
          unsure: [],
          missing: [],
        });
      }),
      { seed: 1, numRuns: 300 },
    ));

  it('keeps two people with one name apart', () => {
    const twins = [
      person('Ali', 'Dokki', { staffNo: '1' }),
      person('Ali', 'Dokki', { staffNo: '2' }),
    ];
    expect(match(twins, []).added).toHaveLength(2);
    expect(match([twins[1]], [twins[0]])).toMatchObject({ matched: [], unsure: [] });
  });

  it('sees through spelling and lost zeros, but not through house numbers', () => {
    expect(
      match([person('عبدالله احمد', '12 ش النصر')], [person('عبد الله أحمد', '١٢ ش النصر')])
        .matched,
    ).toHaveLength(1);
    expect(
      match([person('B', 'Y', { staffNo: '7' })], [person('A', 'X', { staffNo: '007' })]).matched,
    ).toHaveLength(1);
    expect(match([person('A', '1, 23 St')], [person('A', '12, 3 St')]).matched).toHaveLength(0);
  });

  it('asks about a phone or a name alone, and follows the answer', () => {
    const roster = [person('Ali', 'Dokki', { phone: '+201000000001' })];
    const file = [person('Mona', 'Maadi', { phone: '+201000000001' })];
    expect(match(file, roster)).toMatchObject({
      unsure: [{ candidates: [{ id: '0' }] }],
      missing: [],
    });
    expect(match(file, roster, [{ row: 0, staffId: '0' }]).matched).toHaveLength(1);
    expect(match(file, roster, [{ row: 0 }])).toMatchObject({
      added: [{ name: 'Mona' }],
      missing: [{ name: 'Ali' }],
    });
  });
});
