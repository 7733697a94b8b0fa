import { ROSTER_MAX_BYTES, ROSTER_MAX_ROWS } from '@fleet/contracts';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { unparse } from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { ApiError } from '../../common/api-error';
import { readGrid } from './read-grid';
import { readRoster } from './read-roster';

async function read(file: string | Buffer, shifts = [], choices = {}) {
  return readRoster(await readGrid(Buffer.from(file)), { city: 'cairo', shifts }, choices);
}
const people = async (file: string | Buffer) =>
  (await read(file)).rows.map(({ name, address, phone, shift }) => [
    name,
    address,
    phone,
    shift.name,
  ]);
const shiftsOf = async (cells: string[], siteShifts = []) =>
  (
    await read(
      unparse([['name', 'address', 'shift'], ...cells.map((cell) => ['A', 'B', cell])]),
      siteShifts,
    )
  ).shifts;

const clean = [
  ['منة الله سعيد', '12 شارع التحرير، الدقي', '+201012345678', '08:00-16:00'],
  ['عبد الرحمن علي', '5 شارع الهرم, الجيزة', '+201198765432', '08:00-16:00'],
  ['نور فتحي', '3 شارع "النصر"; المعادي', '+201555500011', '23:00-07:00'],
];

describe('reading a roster', () => {
  it('gives the same people however the file was saved', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('utf8', 'utf8+bom', 'utf16le+bom', 'utf16be+bom', 'windows-1256', 'xlsx'),
        fc.constantFrom(',', ';', '\t'),
        fc.constantFrom('\n', '\r\n', '\r'),
        fc.constantFrom(
          ['name', 'home address', 'phone', 'shift'],
          [' NAME', 'Home_Address', 'Mobile No.', 'Shift*'],
          ['الإسم', 'العنوان', 'رقم الموبايل', 'الورديه'],
        ),
        fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
        fc.constantFrom([], [['كشف العاملين, يناير'], []], [[], [], ['Name', 'Nile Software']]),
        fc.constantFrom('+20', '0', '', '0020 '),
        fc.boolean(),
        async (format, delimiter, newline, headings, order, titles, prefix, arabicDigits) => {
          const digits = (text: string) =>
            arabicDigits && format !== 'windows-1256'
              ? text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[+digit])
              : text;
          const rows = clean.map((row) => row.map((cell) => digits(cell.replace('+20', prefix))));
          const [head, ...body] = [headings, ...rows].map((row) =>
            order.map((column) => row[column]),
          );
          const table = [...titles, head, body[0], [], ...body.slice(1), []];
          const [encoding, bom] = format.split('+');
          const file =
            format === 'xlsx'
              ? await writeExcelFile(table).toBuffer()
              : encode(unparse(table, { delimiter, newline }), encoding, { addBOM: !!bom });
          expect(await people(file)).toEqual(clean);
        },
      ),
      { seed: 1, numRuns: 80 },
    ));

  it('answers any bytes with a table or a refusal', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('', 'PK\x03\x04', 'name,address,shift\n'),
        fc.uint8Array({ maxLength: 200 }),
        async (start, bytes) => {
          const answer = await read(Buffer.concat([Buffer.from(start), bytes])).catch(
            (error) => error,
          );
          expect(answer instanceof ApiError || Array.isArray(answer.rows)).toBe(true);
        },
      ),
      { seed: 1, numRuns: 100 },
    ));

  it.each([
    ['8-4', '08:00', '16:00', false],
    ['9:30 to 5:30', '09:30', '17:30', false],
    ['09:00-05:00', '09:00', '17:00', false],
    ['07:00-12:00', '07:00', '12:00', false],
    ['2300-0700', '23:00', '07:00', false],
    ['16:00 – 24:00', '16:00', '00:00', false],
    ['11pm-7am', '23:00', '07:00', false],
    ['من ٨ ص إلى ٤ م', '08:00', '16:00', false],
    ['10 مساءً - 6 صباحًا', '22:00', '06:00', false],
    ['Morning (7-3)', '07:00', '15:00', false],
    ['3-11', '15:00', '23:00', true],
    ['ليلية', '00:00', '08:00', true],
  ])('reads the shift %s', async (cell, startTime, endTime, assumed) => {
    expect(await shiftsOf([cell])).toMatchObject([{ startTime, endTime, assumed }]);
  });

  it('takes 11-7 as the night when it follows 3-11, and joins spellings of one shift', async () => {
    const shifts = await shiftsOf(['7-3', '07:00-15:00', '3-11', '11-7']);
    expect(shifts.map(({ name, people }) => [name, people])).toEqual([
      ['07:00-15:00', 2],
      ['15:00-23:00', 1],
      ['23:00-07:00', 1],
    ]);
  });

  it("finds the site's own shift by its name or its hours", async () => {
    const own = [{ id: 'a', name: 'صباحية', startTime: '07:00', endTime: '15:00' }];
    expect(await shiftsOf(['صباحيه', '7-3'], own)).toMatchObject([{ shiftId: 'a', people: 2 }]);
  });

  it('names the row and cause of everything that it leaves out', async () => {
    const { rows, problems } = await read(
      [
        'name,address,shift,phone,lat,lng',
        ',Dokki,8-4',
        'B,Dokki,04-Aug',
        '',
        'C,Dokki,25:00-9',
        'D,Dokki,8-4,1.01E+09',
        'E,Dokki,8-4,,31.2,30.0',
        'F,Dokki,8-4,,"30,05","31,21"',
        'Total,7',
      ].join('\n'),
    );
    expect(problems.map(({ row, cause }) => `${row} ${cause}`)).toEqual([
      '2 noName',
      '3 shiftIsDate',
      '5 badShift',
      '6 badPhone',
      '7 pinOutsideArea',
    ]);
    expect(rows.map(({ name, pin }) => [name, pin])).toEqual([
      ['D', null],
      ['E', null],
      ['F', { lat: 30.05, lng: 31.21 }],
    ]);
  });

  it.each(['30.05 31.21', '3.005E+01;3.121E+01', '３０.０５, ３１.２１', 'maps/@30.05,31.21,17z'])(
    'reads the pin %s',
    async (pin) => {
      const { rows } = await read(`name,shift,pin\nAli,8-4,"${pin}"`);
      expect(rows[0].pin).toEqual({ lat: 30.05, lng: 31.21 });
    },
  );

  it('waits for unknown columns to be mapped by hand', async () => {
    const file = 'who,where,when\nAli,Dokki,8-4';
    expect((await read(file)).unmapped).toEqual(['name', 'address', 'shift']);
    expect((await read(file, [], { fields: ['name', 'address', 'shift'] })).rows).toMatchObject([
      { name: 'Ali' },
    ]);
  });

  it('refuses what is too large, and an open quote that would swallow rows', async () => {
    const head = 'name,address,shift\n';
    const workbook = unzipSync(await writeExcelFile([['name'], ['far']]).toBuffer());
    const sheet = 'xl/worksheets/sheet1.xml';
    const withSheet = (bytes: Uint8Array) =>
      Buffer.from(zipSync({ ...workbook, [sheet]: bytes }, { level: 1 }));
    const farCell = Buffer.from(workbook[sheet]).toString().replace('r="A2"', 'r="XFD1048576"');
    const codeOf = (file: string | Buffer) => read(file).catch((error) => error.code);

    expect(await codeOf(Buffer.alloc(ROSTER_MAX_BYTES + 1))).toBe('rosterTooLarge');
    expect(await codeOf(head + 'a,b,8-4\n'.repeat(ROSTER_MAX_ROWS + 1))).toBe('rosterTooManyRows');
    expect(await codeOf(withSheet(new Uint8Array(51 * 2 ** 20)))).toBe('rosterUnpacksTooLarge');
    expect(await codeOf(withSheet(strToU8(farCell)))).toBe('rosterUnpacksTooLarge');
    expect(await codeOf(`${head}a,"b,8-4\nc,d,8-4\n`)).toBe('rosterOpenQuote');
    expect(await codeOf(head)).toBe('rosterEmpty');
  });
});
