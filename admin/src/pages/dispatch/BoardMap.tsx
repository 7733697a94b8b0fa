import { useFormat } from '@fleet/client';
import type { CityName, DriverTrip } from '@fleet/contracts';
import { useMemo, type ReactNode } from 'react';
import { MapView, type MapDot } from '../../kit';
import { colors } from '../../theme';
import type { LiveTrip } from './useLiveBoard';

interface Props {
  city: CityName;
  height: string;
  trips: LiveTrip[];
  /** The open trip, whose route is drawn. */
  opened?: DriverTrip;
  onOpen: (tripId: string) => void;
}

/** Vehicles are amber, red when something is wrong, and grey once they fall silent. */
export function BoardMap({ city, height, trips, opened, onOpen }: Props): ReactNode {
  const format = useFormat();
  const routes = useMemo(() => opened && [{ id: opened.id, path: opened.path }], [opened]);
  const points = useMemo(
    () =>
      opened?.stops.map(({ stopId, lat, lng, name }): MapDot => ({
        id: stopId,
        lat,
        lng,
        kind: 'stop',
        label: format.name(name),
      })),
    [opened, format],
  );
  const vehicles = useMemo(
    () =>
      trips.flatMap(({ id, name, position, alerts }) => {
        if (!position) return [];
        const color = alerts.includes('silent')
          ? colors.muted
          : alerts.length > 0
            ? colors.danger
            : colors.warning;
        const { lat, lng, heading } = position;
        return { id, lat, lng, heading, color, label: name, dimmed: opened && opened.id !== id };
      }),
    [trips, opened],
  );
  return (
    <MapView
      city={city}
      height={height}
      routes={routes}
      points={points}
      vehicles={vehicles}
      fitTo={opened?.path}
      closest={opened ? 'street' : 'district'}
      fitKey={opened?.id}
      onClick={(_, hit) => hit?.layer === 'vehicles' && onOpen(hit.id)}
    />
  );
}
