import { useEndpoint } from '@fleet/client';
import { citiesApi } from '@fleet/contracts';
import { useCity } from '../../hooks/useCity';

/** The credit that the city's map data asks for, if any. */
export function useMapCredit(): string | undefined {
  const city = useCity();
  const { data } = useEndpoint(citiesApi.list);
  return data?.find((view) => view.city === city)?.attribution ?? undefined;
}
