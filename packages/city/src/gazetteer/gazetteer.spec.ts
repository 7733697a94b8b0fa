import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import type { NameData } from '../map-data';
import { outlines } from '../outline';
import { buildGazetteer, openGazetteer } from '.';

const seeded = { seed: 3, numRuns: 100 };
const street = (ar: string, lat: number, lng: number) => ({
  name: { ar },
  roadClass: 'residential' as const,
  line: [lng, lat, lng + 0.004, lat],
});
const district = (ar: string, lat: number, lng: number) => ({
  name: { ar },
  adminLevel: 6,
  rings: [[lng, lat, lng + 0.04, lat, lng + 0.04, lat + 0.04, lng, lat + 0.04]],
});
function open(data: Omit<NameData, 'houses'>, houses: number[][] = [], streetNames: string[] = []) {
  const { arrays, json } = buildGazetteer({
    ...data,
    houses: {
      number: Uint16Array.from(houses, (house) => house[0]),
      latE7: Int32Array.from(houses, (house) => Math.round(house[1] * 1e7)),
      lngE7: Int32Array.from(houses, (house) => Math.round(house[2] * 1e7)),
      street: Int32Array.from(houses, (house) => house[3] ?? -1),
      streetNames,
    },
  });
  return openGazetteer({ arrays, json: JSON.parse(JSON.stringify(json)) });
}

const town = open(
  {
    streets: [
      street('شارع عباس العقاد', 30.06, 31.33),
      street('شارع الدكتور عبد العزيز إسماعيل', 30.061, 31.33),
      street('شارع النصر', 30.07, 31.34),
      street('شارع النصر', 29.96, 31.26),
      street('شارع 9', 29.97, 31.26),
    ],
    boundaries: [
      district('قسم أول مدينة نصر', 30.04, 31.32),
      district('قسم المعادي', 29.94, 31.24),
    ],
    places: [
      { name: { ar: 'مدينة نصر', en: 'Nasr City' }, kind: 'district', lat: 30.06, lng: 31.34 },
    ],
  },
  [
    [12, 30.0601, 31.331],
    [20, 30.0601, 31.333],
    [31, 30.0609, 31.332, 0],
    [7, 30.0611, 31.331],
    [5, 29.9601, 31.261],
    [12, 29.9701, 31.262],
  ],
  ['شارع عباس العقاد'],
);

describe('geocoding', () => {
  it.each([
    ['12 شارع عباس العقاد، مدينة نصر', 30.0601, 31.331],
    ['١٢ ش عباس العقاد مدينه نصر الدور الثالث شقة ٧', 30.0601, 31.331],
    ['مدينة نصر، شارع عباس العقاد، عمارة 12', 30.0601, 31.331],
    ['12 أ عباس العقاد', 30.0601, 31.331],
    ['12 Abbas El Akkad St, Nasr City, Cairo, 3rd floor', 30.0601, 31.331],
    ['12 3abbas el 3a2ad street', 30.0601, 31.331],
    ['7 عبدالعزيز اسماعيل', 30.0611, 31.331],
    ['7 Dr Abdelaziz Ismail', 30.0611, 31.331],
    ['5 El Nasr St, Ma3adi', 29.9601, 31.261],
    ['12 شارع 9 المعادى', 29.9701, 31.262],
    ['12 Road 9, Maadi', 29.9701, 31.262],
  ])('finds the house at %s', (address, lat, lng) => {
    const near = { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) };
    expect(town.geocode(address).best).toMatchObject(near);
  });

  it('puts a house on the street that it names, though another is nearer', () => {
    expect(town.geocode('31 عباس العقاد').best).toMatchObject({ match: 'exact', lat: 30.0609 });
  });

  it.each([
    ['12 عباس العقاد', 'exact'],
    ['22 عباس العقاد', 'street'],
    ['12 عباس العقار', 'street'],
    ['12 شارع عباس العقاد الصغير، مدينة نصر', 'area'],
    ['12 عباس العقاد، المعادي', 'area'],
    ['12 شارع مجهول، القاهرة', undefined],
  ])('says how sure it is of %s', (address, match) => {
    expect(town.geocode(address).best?.match).toBe(match);
  });

  it('offers both streets of one name, even when only one has the number', () => {
    const { best, alternatives } = town.geocode('5 شارع النصر');
    expect(best).toBeNull();
    expect(alternatives.map(({ lat }) => lat.toFixed(2))).toEqual(['29.96', '30.07']);
  });

  it('still hears a district whose name a hundred shops have taken', () => {
    const shop = { name: { ar: 'السلام' }, kind: 'landmark' as const, lat: 30.3, lng: 31.5 };
    const crowded = open({
      streets: [street('شارع النصر', 30.07, 31.34), street('شارع النصر', 30.3, 31.5)],
      boundaries: [district('قسم السلام', 30.04, 31.32)],
      places: Array(100).fill(shop),
    });
    expect(crowded.geocode('شارع النصر، السلام').best?.lat).toBe(30.07);
  });

  it('gives the same house however the address is typed', () => {
    const typed = fc.tuple(
      fc.constantFrom('12', '١٢', '۱۲', 'رقم 12', '12 مكرر ', '12/3'),
      fc.constantFrom(' ', ' ش ', ' شارع ', 'ش. '),
      fc.constantFrom('عباس العقاد', 'عبّاس العقـاد', 'عباس عقاد', 'ABBAS AL-AQQAD', 'Abas Elakad'),
      fc.constantFrom(' ', '، ', ' - ', ','),
      fc.constantFrom('مدينة نصر', 'مدينه نصر', 'Nasr city', 'Madinet Nasr'),
      fc.constantFrom('', ' شقة 20', ' - الدور 2 شقه 4', ' الدور الأرضي', ', apt 20'),
    );
    fc.assert(
      fc.property(typed, (parts) => {
        expect(town.geocode(parts.join('')).best).toMatchObject({ match: 'exact', lng: 31.331 });
      }),
      seeded,
    );
  });

  it('reads pasted positions and map links', () => {
    const degrees = fc.integer({ min: 29e5, max: 32e5 }).map((value) => (value / 1e5).toFixed(5));
    fc.assert(
      fc.property(degrees, degrees, (lat, lng) => {
        for (const text of [
          `${lat}, ${lng}`,
          `https://maps.example/?q=${lat}%2C${lng}`,
          `https://maps.example/place/x/@30.11,31.11,17z/data=!3d${lat}!4d${lng}`,
          `https://maps.example/#map=17/${lat}/${lng}`,
        ])
          expect(town.geocode(text).best).toMatchObject({ lat: +lat, lng: +lng, match: 'exact' });
      }),
      seeded,
    );
    expect(town.geocode(`30°03'36.0"N 31°19'48.0"E`).best?.lng).toBeCloseTo(31.33, 5);
  });

  it.each(['', ' ,, ', '12', 'qwerty zxcv', 'https://short.example/9', 'عباس العقاد '.repeat(1e4)])(
    'finds nothing in nonsense (%#)',
    (text) => expect(town.geocode(text)).toEqual({ best: null, alternatives: [] }),
  );

  it('answers any text without throwing', () => {
    const word = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('st', 'ش', '9', ',', 'floor', 'النصر'),
    );
    fc.assert(
      fc.property(fc.array(word), (words) => {
        expect(town.geocode(words.join(' ')).alternatives.length).toBeLessThanOrEqual(5);
        expect(town.search(words.join(' '), { limit: 3 }).length).toBeLessThanOrEqual(3);
      }),
      seeded,
    );
  });
});

describe('type-ahead and reverse geocoding', () => {
  it.each(['عباس الع', 'ش عبا', 'العقا', 'abbas el ak'])('completes %s', (text) => {
    expect(town.search(text)[0].label.ar).toContain('عباس العقاد');
  });

  it('lists the nearer of two streets first', () => {
    expect(town.search('شارع النصر', { near: { lat: 29.95, lng: 31.25 } })[0].lat).toBe(29.96);
  });

  it('names a point by its street and area', () => {
    expect(town.describe({ lat: 30.0601, lng: 31.332 }).ar).toBe('شارع عباس العقاد، مدينة نصر');
  });
});

describe('on the bundled outline', () => {
  const { roads, places } = outlines.cairo;
  const cairo = open({ streets: roads, places, boundaries: [] });

  it.each([
    ['Tagamoa', 'Fifth Settlement'],
    ['road 9 maadi', 'Street 9, Maadi'],
    ['الحى السابع مدينه نصر', '7th District, Nasr City'],
    ['الحي السابع، اكتوبر', '7th District, October'],
  ])('knows %s', (text, name) => expect(cairo.geocode(text).best?.label.en).toBe(name));

  it('finds a street or landmark for everyone on the sample roster', () => {
    const csv = readFileSync(join(__dirname, '../../../../samples/cairo-office-30.csv'), 'utf8');
    const addresses = [...csv.matchAll(/^[^,]+,(.+),09:00-17:00$/gm)].map((row) => row[1]);
    expect(addresses).toHaveLength(30);
    expect(addresses.filter((text) => cairo.geocode(text).best?.match !== 'street')).toEqual([]);
  });
});

describe('names that are only alike', () => {
  const quarter = open({
    streets: [
      street('شارع فيكتور عمانويل', 30.06, 31.33),
      street('ميدان فيكتور عمانويل', 30.08, 31.33),
      street('شارع معاذ', 30.1, 31.33),
    ],
    boundaries: [],
    places: [{ name: { ar: 'فوزي' }, kind: 'landmark', lat: 30.1, lng: 31.33 }],
  });

  it('tells a square from the street of its name, when the address does', () => {
    expect(quarter.geocode('ميدان فيكتور عمانويل').best).toMatchObject({ lat: 30.08 });
    expect(quarter.geocode('فيكتور عمانويل').best).toBeNull();
  });

  it("does not take a street's last name for another street", () => {
    expect(quarter.geocode('شارع فوزي معاذ').best).toBeNull();
  });
});

it('takes a Latin name as mapped over one that sounds like it, but not over its namesake', () => {
  const named = (ar, en, lat) => ({ ...street(ar, lat, 31.3), name: { ar, en } });
  const streets = [
    named('شارع حسين عمر', 'Hussein Omar Street', 30),
    named('شارع حسين عامر', 'Hussein Amer Street', 30.05),
    named('شارع البغدادي', 'Boghdadi Street', 30.1),
    named('شارع البغدادى', 'Al Baghdady Street', 30.15),
  ];
  const map = open({ streets, boundaries: [], places: [] });
  expect(map.geocode('Hussein Omar Street').best.lat).toBeCloseTo(30);
  expect(map.geocode('Hussein Amer St').best.lat).toBeCloseTo(30.05);
  expect(map.geocode('Boghdadi Street').best).toBeNull();
});
