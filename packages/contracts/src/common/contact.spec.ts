import fc from 'fast-check';
import { parseContact } from './contact';
import { firstName } from './first-name';

const arabic = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

it('reads a mobile the same however it is typed', () => {
  const national = fc.stringMatching(/^1[0125]\d{8}$/);
  const prefix = fc.constantFrom('', '0', '+20', '0020', '20', '+20 0', '\u202A+20 ');
  fc.assert(
    fc.property(
      national,
      prefix,
      fc.constantFrom('', ' ', '-'),
      fc.boolean(),
      (digits, start, gap, inArabic) => {
        const typed = start + [digits.slice(0, 2), digits.slice(2, 6), digits.slice(6)].join(gap);
        expect(parseContact(inArabic ? arabic(typed) : typed)).toBe(`+20${digits}`);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  '0131234567',
  '01312345678',
  '0223456789',
  '+447911123456',
  'a@b',
  'a@b.com\nBcc: c@d.com',
  '',
])('refuses %j', (typed) => expect(parseContact(typed)).toBeNull());

it.each([
  ['عبد الرحمن فتحي فؤاد', 'عبد الرحمن'],
  ['عبد الله علي', 'عبد الله'],
  ['أبو بكر سعيد', 'أبو بكر'],
  ['منة الله سعيد', 'منة الله'],
  ['نور الدين حسن', 'نور الدين'],
  ['خالد عبد العزيز', 'خالد'],
  ['كريم السيد', 'كريم'],
  ['Abd El Rahman Fathy', 'Abd El Rahman'],
  ['Abdel Rahman Fathy', 'Abdel Rahman'],
  ['Abdelrahman Fathy', 'Abdelrahman'],
  ['Nour El Din Hassan', 'Nour El Din'],
  ['Omar El Sayed', 'Omar'],
])('shows %s as %s', (name, shown) => expect(firstName(name)).toBe(shown));
