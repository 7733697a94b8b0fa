import { defineMessages, words, type Format } from '@fleet/client';
import { paymentStateLabels, type AuditView, type PaymentState } from '@fleet/contracts';
import { messages as dispatchMessages } from '../dispatch/messages';
import { bookingMessages } from '../lines/booking-messages';
import { messages as lineMessages } from '../lines/messages';

const labels = defineMessages({
  en: {
    ratePiastres: 'Rate %{value}',
    pricePiastres: 'Price %{value}',
    monthPiastres: '%{value} a month',
    base: 'Base fare %{value}',
    perKm: '%{value} a km',
    cancelFeePiastres: 'Cancellation fee %{value}',
    delayMin: 'Delay %{value}',
    from: 'From %{value}',
    until: 'Until %{value}',
    added: 'Added: %{value}',
    changed: 'Changed: %{value}',
    removed: 'Removed: %{value}',
    lines: 'Lines %{value}',
    approved: 'Approved',
    declined: 'Declined',
    outOfService: 'Out of service',
  },
  ar: {
    ratePiastres: 'السعر %{value}',
    pricePiastres: 'السعر %{value}',
    monthPiastres: '%{value} شهريًا',
    base: 'الأجرة الأساسية %{value}',
    perKm: '%{value} لكل كم',
    cancelFeePiastres: 'رسوم الإلغاء %{value}',
    delayMin: 'التأخير %{value}',
    from: 'من %{value}',
    until: 'حتى %{value}',
    added: 'المضاف: %{value}',
    changed: 'المعدَّل: %{value}',
    removed: 'المحذوف: %{value}',
    lines: 'الخطوط %{value}',
    approved: 'تمت الموافقة',
    declined: 'تم الرفض',
    outOfService: 'خارج الخدمة',
  },
});

type Label = Parameters<typeof labels.en>[0];
type Wording = (value: never) => string | false;

function listWordings(format: Format): Record<string, Wording> {
  const { language } = format;
  const t = labels[language];
  const as =
    <Value>(label: Label, show: (value: Value) => string = String) =>
    (value: Value): string =>
      t(label, { value: show(value) });
  return {
    ratePiastres: as('ratePiastres', format.money),
    pricePiastres: as('pricePiastres', format.money),
    monthPiastres: as('monthPiastres', format.money),
    category: words[language],
    audience: bookingMessages[language],
    basePiastres: as('base', format.money),
    baseFarePiastres: as('base', format.money),
    kmPiastres: as('perKm', format.money),
    farePerKmPiastres: as('perKm', format.money),
    cancelFeePiastres: as('cancelFeePiastres', format.money),
    seats: (count: number) => words[language]('seats', { count }),
    active: (active: boolean) => !active && t('outOfService'),
    approve: (approve: boolean) => t(approve ? 'approved' : 'declined'),
    state: (state: PaymentState) => format.name(paymentStateLabels[state]),
    lines: as('lines'),
    departTime: String,
    startTime: as('from'),
    endTime: as('until'),
    days: format.weekdays,
    startAt: format.dateTime,
    startsOn: as('from', format.date),
    fromDate: as('from', format.date),
    toDate: as('until', format.date),
    delayMin: as('delayMin', (minutes: number) => format.duration(minutes * 60)),
    added: as('added'),
    changed: as('changed'),
    removed: as('removed'),
    to: ({ name }: { name?: string }) => name ?? false,
    note: String,
  };
}

/** The details of an entry that a person can read. Ids and the rest are in the API's answer. */
export function describeDetails({ action, details }: AuditView, format: Format): string[] {
  const statuses = action.startsWith('line.') ? lineMessages : dispatchMessages;
  const wordings = { ...listWordings(format), status: statuses[format.language] };
  return Object.entries<Wording>(wordings).flatMap(
    ([key, describe]) => ((details[key] ?? null) !== null && describe(details[key] as never)) || [],
  );
}
