import { type LatLng, cityCentres } from '@fleet/contracts';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCity } from '../../hooks/useCity';
import { colors, mapColors, radii } from '../../theme';
import { Directed } from '../direction';
import { around, boundsOf } from './bounds';
import { Canvas } from './Canvas';
import { PinMarker, StopMarker, VehicleMarker } from './markers';
import type { Bounds, MapPin, MapRoute, MapStop, MapVehicle } from './types';

export interface MapContent {
  routes?: MapRoute[];
  stops?: MapStop[];
  pins?: MapPin[];
  vehicle?: MapVehicle | null;
  /** What the camera shows: every route, stop and pin unless given. It moves when this changes. */
  fit?: LatLng[];
}

export interface CityMapProps extends MapContent {
  /** Makes it a card of this height that a scrolling page can hold. Otherwise it fills its parent. */
  height?: number;
  /** What floating buttons and a sheet cover. */
  covered?: { top: number; bottom: number };
  /** Change it to bring the camera back after the person has moved the map. */
  recentreCount?: number;
  onCentreChange?: (centre: LatLng) => void;
}

const margin = 36;

export function CityMap(props: CityMapProps): ReactElement {
  const { routes = [], stops = [], pins = [], vehicle, height, recentreCount } = props;
  const { top, bottom } = props.covered ?? { top: 0, bottom: 0 };
  const city = useCity();
  const points = props.fit ?? [...routes.flatMap((route) => route.path), ...stops, ...pins];
  // As text, so that equal bounds from a fresh array leave the camera where the person put it.
  const wanted = JSON.stringify(boundsOf(points.length ? points : around(cityCentres[city])));
  // Once the person has moved the map it stays theirs, until they ask for it to be centred.
  const [held, setHeld] = useState<{ boundsText: string; recentreCount?: number }>();
  const isHeld = held && held.recentreCount === recentreCount;
  const boundsText = isHeld ? held.boundsText : wanted;
  const camera = useMemo(
    () => ({
      bounds: JSON.parse(boundsText) as Bounds,
      padding: { top: top + margin, bottom: bottom + margin, left: margin, right: margin },
      recentreCount,
    }),
    [boundsText, top, bottom, recentreCount],
  );
  return (
    <Directed
      direction="ltr"
      style={[styles.land, height ? [styles.card, { height }] : StyleSheet.absoluteFill]}
    >
      <Canvas
        camera={camera}
        routes={routes}
        coveredBottom={bottom}
        still={!!height}
        onGesture={() => isHeld || setHeld({ boundsText, recentreCount })}
        onCentreChange={props.onCentreChange}
      >
        {stops.map((stop) => (
          <StopMarker key={stop.id} stop={stop} />
        ))}
        {pins.map((pin) => (
          <PinMarker key={pin.id} pin={pin} />
        ))}
        {vehicle && <VehicleMarker vehicle={vehicle} />}
      </Canvas>
    </Directed>
  );
}

const styles = StyleSheet.create({
  land: { backgroundColor: mapColors.land },
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
});
