import type { CityName } from '@fleet/contracts';
import { Command } from 'commander';
import Papa from 'papaparse';
import { guessFields } from '../roster/import/columns';
import { readGrid } from '../roster/import/read-grid';
import { locateHome } from '../roster/locate-homes';
import { cityOption } from './options';
import { openCityOrOutline, readRosterFile } from './roster-file';

export const geocodeCommand = new Command('geocode')
  .description('find the addresses in a CSV or .xlsx file, and print them as CSV')
  .argument('<file>', 'with an "address" or "home address" column')
  .addOption(cityOption())
  .action(async (path: string, options: { city: CityName }) => {
    const { headings, rows } = await readRosterFile(path, readGrid);
    const fields = guessFields(headings);
    if (!fields.includes('address'))
      throw new Error(`${path} has no "address" or "home address" column.`);
    const city = openCityOrOutline(options.city);
    const data = rows.map(({ cells }) => {
      const address = cells
        .filter((cell, column) => cell && fields[column] === 'address')
        .join('، ');
      const { lat, lng, pinSource } = locateHome(city, { address });
      return [address, lat && Number(lat.toFixed(6)), lng && Number(lng.toFixed(6)), pinSource];
    });
    const table = { fields: ['address', 'lat', 'lng', 'match'], data };
    process.stdout.write(`${Papa.unparse(table, { newline: '\n', escapeFormulae: true })}\n`);
  });
