import fc from 'fast-check';
import { LatLngDto } from '../geo';
import { checkDto } from './check-dto';
import { IsCode, IsList, IsNested, IsText, IsWhole, Optional } from './fields';

class SampleDto {
  @IsText({ max: 5 }) name: string;
  @IsWhole({ min: 1, max: 14 }) seats: number;
  @Optional() @IsCode() code?: string;
  @Optional() @IsList({ max: 2 }) @IsNested(() => LatLngDto, { each: true }) stops?: LatLngDto[];
}

const valid = { name: 'Line', seats: 4 };

it('tidies what people type', () => {
  expect(checkDto(SampleDto, { name: ' خط ', seats: '١٢', code: 'ab-٣ 4cd', stops: '' })).toEqual({
    value: { name: 'خط', seats: 12, code: 'AB34CD', stops: null },
  });
});

it.each([
  [{ name: '  ' }, { path: 'name', code: 'required' }],
  [{ name: 'Too long' }, { path: 'name', code: 'textTooLong', values: { min: 1, max: 5 } }],
  [{ name: 'a\0' }, { path: 'name', code: 'invalid' }],
  [{ seats: 1.5 }, { path: 'seats', code: 'notWhole' }],
  [{ stops: [{ lat: 91, lng: 0 }] }, { path: 'stops.0.lat', code: 'notInRange' }],
  [{ stops: [[]] }, { path: 'stops', code: 'invalid' }],
  [{ role: 'operator' }, { path: 'role', code: 'unknownField' }],
])('names the field and the fault in %j', (change, fault) => {
  expect(checkDto(SampleDto, { ...valid, ...change }).faults).toMatchObject([fault]);
});

it('answers any JSON with a value or with faults', () => {
  const key = fc.constantFrom('name', 'seats', 'code', 'stops', 'constructor', '__proto__');
  const value = fc.oneof(fc.jsonValue(), fc.dictionary(key, fc.jsonValue()));
  fc.assert(
    fc.property(key, value, (name, junk) => {
      const checked = checkDto(SampleDto, JSON.parse(JSON.stringify({ ...valid, [name]: junk })));
      expect(checked.faults?.length > 0 || checked['value'] instanceof SampleDto).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
