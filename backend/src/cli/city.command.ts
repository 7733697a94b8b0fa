import { buildPack, listUnmappedAreas, openCity } from '@fleet/city';
import { type CityName, serviceAreas } from '@fleet/contracts';
import { SingleBar } from 'cli-progress';
import { Command } from 'commander';
import { readSettings } from '../settings/settings';
import { cityOption } from './options';
import { tell } from './output';

async function build(file: string, { city }: { city: CityName }): Promise<void> {
  const { packDir } = readSettings('demo');
  const bar = new SingleBar({
    format: '{bar} {percentage}% {step}',
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  bar.start(1000, 0, { step: 'reading' });
  const { pack } = await buildPack({
    file,
    city,
    packDir,
    serviceArea: serviceAreas[city],
    onProgress: ({ step, share }) => bar.update(Math.round(share * 1000), { step }),
  }).finally(() => bar.stop());
  tell(
    `Built ${city} from ${pack?.roadKm} km of road, in ${packDir}. Restart the server to use it.`,
  );
  const unmapped = listUnmappedAreas(openCity(city, { packDir })).map(({ en }) => en);
  if (unmapped.length === 0) return;
  tell(
    `The extract has no streets in: ${unmapped.join(', ')}. Distances there are estimates, and homes there get no stops.`,
  );
}

export const cityCommand = new Command('city').description('map data');

cityCommand
  .command('build <extract.osm.pbf>')
  .description("build a city's street pack from any OpenStreetMap extract that covers it")
  .addOption(cityOption())
  .action(build);
