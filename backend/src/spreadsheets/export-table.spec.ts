import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'papaparse';
import { exportTable } from './export-table';

const header = ['الاسم', 'Amount'];

it('starts a CSV with a byte-order mark and keeps formulas as text', async () => {
  const rows = [
    ['=1+1\nx', -5],
    ['+20100', 1],
    ['-a', 2],
    ['@b', null],
    ['منى, "أ"', 3],
  ];
  const { bytes, fileName } = await exportTable({ name: 'staff', format: 'csv', header, rows });

  expect(fileName).toBe('staff.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(Buffer.from(bytes).toString()).data).toEqual([
    header,
    ["'=1+1\nx", '-5'],
    ["'+20100", '1'],
    ["'-a", '2'],
    ["'@b", ''],
    ['منى, "أ"', '3'],
  ]);
});

it('writes no formula into a workbook', async () => {
  const { bytes } = await exportTable({
    name: 'staff',
    format: 'xlsx',
    header,
    rows: [['=1+1', 7]],
  });
  const files = unzipSync(bytes);

  expect(strFromU8(files['xl/sharedStrings.xml'])).toContain('=1+1');
  expect(strFromU8(files['xl/worksheets/sheet1.xml'])).toContain('<v>7</v>');
  expect(strFromU8(files['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});
