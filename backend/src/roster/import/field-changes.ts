import { formatContact, type FieldChange, type LatLng } from '@fleet/contracts';
import { fold } from './fold';
import type { ShiftedRow } from './resolve-shifts';

export interface StoredPerson {
  staffNo: string | null;
  name: string;
  phone: string | null;
  email: string | null;
  address: string;
  filePin: string | null;
  shiftId: string;
  leavesOn: Date | null;
}

/** To about a metre, so that a spreadsheet's rounding is not a move. */
export const pinText = (pin: LatLng | null): string | null =>
  pin && `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`;

/** What a row would change. An empty cell erases nothing, and a respelling is no change. */
export function fieldChanges(
  row: ShiftedRow,
  person: StoredPerson,
  context: { shiftNames: Map<string, string>; now: Date },
): FieldChange[] {
  const changes: FieldChange[] = [];
  const compare = (
    field: FieldChange['field'],
    before: string | null,
    after: string | null,
    keyOf = fold,
  ): void => {
    if (after && keyOf(after) !== keyOf(before ?? ''))
      changes.push({ field, before: before ?? '', after });
  };
  compare('staffNo', person.staffNo, row.staffNo, (text) => fold(text).replace(/^0+(?=.)/, ''));
  compare('name', person.name, row.name);
  compare(
    'phone',
    person.phone && formatContact(person.phone),
    row.phone && formatContact(row.phone),
  );
  compare('email', person.email, row.email, String);
  compare('address', person.address, row.address);
  compare('pin', person.filePin, pinText(row.pin));
  if (row.shift.shiftId !== person.shiftId) {
    const before = context.shiftNames.get(person.shiftId) ?? '';
    changes.push({ field: 'shift', before, after: row.shift.name });
  }
  if (person.leavesOn && person.leavesOn <= context.now)
    changes.push({ field: 'returned', before: '', after: '' });
  return changes;
}
