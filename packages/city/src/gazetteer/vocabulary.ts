// Everything here is spelt as `normalise` leaves it.

/** Maps every word of a row to the row's first word. */
function synonyms(...rows: string[]): Map<string, string> {
  return new Map(rows.flatMap((row) => row.split(' ').map((word) => [word, row.split(' ')[0]])));
}

const set = (words: string): Set<string> => new Set(words.split(' '));

export const STREET_TYPES = synonyms(
  'شارع ش st str street share3 shari3 sharia shar3',
  'حاره haret hara 7aret alley lane',
  'عطفه atfet',
  'زقاق',
  'ممر',
  'طريق road rd tarik tariq',
  'محور axis corridor mehwar',
  'ميدان square sq midan medan',
  'كوبري bridge kobri kobry',
);

export const STREET_TYPE_NAMES = [...new Set(STREET_TYPES.values())];

export const SYNONYMS = synonyms(
  'دكتور الدكتور د dr doctor',
  'مسجد جامع masjid masged',
  'حي الحي district hay',
  'مدينه city madinet madinat medinet',
);

/** Each row's first word is the number. */
export const ORDINALS = synonyms(
  '1 اول اولي first awel awal',
  '2 ثان ثاني تاني ثانيه second tany tani',
  '3 ثالث تالت ثالثه third talet',
  '4 رابع fourth rabe3',
  '5 خامس خامسه fifth khames khamis 5ames',
  '6 سادس سادسه sixth sades',
  '7 سابع سابعه seventh sabe3',
  '8 ثامن تامن ثامنه eighth tamen',
  '9 تاسع تاسعه ninth tase3',
  '10 عاشر عاشره tenth asher 3asher',
);

export const TRAILING_TYPES = set(
  'st str street alley lane road rd axis corridor square sq bridge',
);
export const FILLERS = set('el al the of رقم no مكرر bis');
export const INDOORS = set('دور الدور طابق الطابق شقه الشقه floor fl flat apt apartment');
export const INDOOR_LEVELS = set('الارضي ارضي الاخير ground');
export const BUILDINGS = set('عماره العماره عقار منزل فيلا building bldg villa');

/** What follows one of these is close to the address, and is not the address. */
export const NEARBY = set(
  'متفرع من بجوار جوار امام خلف ناصيه تقاطع مع off near next to behind opposite',
);

/** Parts of an official name that people leave out. */
export const TITLES = set(
  'دكتور الشهيد شهيد الشيخ الحاج المهندس اللواء الفريق المستشار الاستاذ الملك الامام باشا بك',
);
export const AREA_TYPES = set('قسم مركز مدينه حي منطقه محافظه كمبوند compound governorate');

/** Too wide to place an address, and written after addresses far outside their own centres. */
export const REGIONS = set('مصر egypt القاهره cairo الاسكندريه اسكندريه alexandria alex القليوبيه');
export const GOVERNORATE_SEATS = set('الجيزه جيزه giza');
