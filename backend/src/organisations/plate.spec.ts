import { tidyPlate } from './plate';

it.each([
  ['قطر١٢٣٤', 'ق ط ر 1234'],
  [' ق  ط ر - 12 34', 'ق ط ر 1234'],
  ['abc-123', 'ABC 123'],
])('writes %s as %s', (typed, plate) => expect(tidyPlate(typed)).toBe(plate));
