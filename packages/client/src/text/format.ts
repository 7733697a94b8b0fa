import {
  type Language,
  type Names,
  type ServiceDate,
  cairoClock,
  cairoDate,
  formatContact,
  serviceDaysBetween,
} from '@fleet/contracts';
// Metro keeps all of a package's index, so each function comes from its own file.
import { format } from 'date-fns/format';
import { arEG } from 'date-fns/locale/ar-EG';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import { defineMessages } from './messages';

const units = defineMessages({
  en: {
    metres: '%{value} m',
    kilometres: '%{value} km',
    minutes: '%{value} min',
    hours: '%{value} h',
    pounds: 'EGP %{value}',
    speed: '%{value} km/h',
    today: 'Today',
    tomorrow: 'Tomorrow',
    yesterday: 'Yesterday',
    everyDay: 'Every day',
    range: '%{first} to %{last}',
    comma: ', ',
  },
  ar: {
    metres: '%{value} م',
    kilometres: '%{value} كم',
    minutes: '%{value} د',
    hours: '%{value} س',
    pounds: '%{value} ج.م',
    speed: '%{value} كم/س',
    today: 'اليوم',
    tomorrow: 'غدًا',
    yesterday: 'أمس',
    everyDay: 'كل يوم',
    range: 'من %{first} إلى %{last}',
    comma: '، ',
  },
});

/** Times are always Cairo's, whatever the device's zone. Digits are Latin in both languages. */
export interface Format {
  language: Language;
  isRtl: boolean;
  name(names: Names): string;
  number(value: number, maxDecimals?: number): string;
  /** From a share between 0 and 1. */
  percent(share: number): string;
  money(piastres: number): string;
  distance(metres: number): string;
  duration(seconds: number): string;
  speed(kmh: number): string;
  /** `07:30` */
  time(instant: string | Date): string;
  /** `Sun 10 Jan` */
  date(date: ServiceDate): string;
  /** Today, Tomorrow, Yesterday, or the date. */
  day(date: ServiceDate): string;
  dateTime(instant: string | Date): string;
  /** `January 2027`, from any date in it. */
  month(date: ServiceDate): string;
  /** 0 is Sunday. */
  weekday(day: number): string;
  /** `Sun to Thu` */
  weekdays(days: number[]): string;
  contact(contact: string): string;
  /** Keeps a code or a range of times in its order inside right-to-left text. */
  ltr(text: string): string;
}

function createFormat(language: Language): Format {
  const t = units[language];
  const locale = language === 'ar' ? arEG : enGB;
  const ltr = (text: string): string => (language === 'ar' ? `\u2066${text}\u2069` : text);
  const number = (value: number, maximumFractionDigits = 0): string =>
    value.toLocaleString('en-US', { maximumFractionDigits });
  const weekday = (day: number): string =>
    locale.localize.day(day as 0, { width: language === 'ar' ? 'wide' : 'abbreviated' });
  const date = (day: ServiceDate): string =>
    format(parseISO(day), language === 'ar' ? 'EEEE d MMMM' : 'EEE d MMM', { locale });

  function day(shown: ServiceDate): string {
    const ahead = serviceDaysBetween(cairoDate(new Date()), shown);
    const word = (['yesterday', 'today', 'tomorrow'] as const)[ahead + 1];
    return word ? t(word) : date(shown);
  }

  function duration(seconds: number): string {
    const total = Math.round(seconds / 60);
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    const parts = [
      hours > 0 && t('hours', { value: hours }),
      (minutes > 0 || !hours) && t('minutes', { value: minutes }),
    ];
    return parts.filter(Boolean).join(' ');
  }

  function weekdays(days: number[]): string {
    if (days.length === 7) return t('everyDay');
    const starts = days.filter((each) => !days.includes((each + 6) % 7));
    if (starts.length > 1 || days.length < 3) return [...days].sort().map(weekday).join(t('comma'));
    return t('range', {
      first: weekday(starts[0]),
      last: weekday((starts[0] + days.length - 1) % 7),
    });
  }

  return {
    language,
    isRtl: language === 'ar',
    name: (names) => names[language],
    number,
    percent: (share) => ltr(`${number(share * 100)}%`),
    money: (piastres) =>
      t('pounds', {
        value: (piastres / 100).toLocaleString('en-US', {
          minimumFractionDigits: Math.round(piastres) % 100 ? 2 : 0,
          maximumFractionDigits: 2,
        }),
      }),
    distance: (metres) =>
      metres < 999.5
        ? t('metres', { value: number(metres) })
        : t('kilometres', { value: number(metres / 1000, 1) }),
    duration,
    speed: (kmh) => t('speed', { value: number(kmh) }),
    time: cairoClock,
    date,
    day,
    dateTime: (instant) => `${day(cairoDate(instant))}${t('comma')}${cairoClock(instant)}`,
    month: (within) => format(parseISO(within), 'LLLL yyyy', { locale }),
    weekday,
    weekdays,
    // A number that wraps in right-to-left text reads in the wrong order.
    contact: (contact) => ltr(formatContact(contact).replaceAll(' ', '\u00a0')),
    ltr,
  };
}

export const formats: Record<Language, Format> = { en: createFormat('en'), ar: createFormat('ar') };
