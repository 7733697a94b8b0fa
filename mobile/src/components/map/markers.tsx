import { useText } from '@fleet/client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tint } from '../../theme';
import { Icon } from '../Icon';
import { messages } from '../messages';
import { CanvasMarker } from './Canvas';
import type { MapPin, MapStop, MapVehicle } from './types';
import { useGlide } from './useGlide';

export function StopMarker({ stop }: { stop: MapStop }): ReactElement {
  const color = colors[stop.look === 'passed' ? 'borderStrong' : (stop.color ?? 'lines')];
  const mine = stop.look === 'mine';
  return (
    <CanvasMarker at={stop} layer={mine ? 2 : 1}>
      <View
        style={
          mine ? [styles.mine, { backgroundColor: color }] : [styles.stop, { borderColor: color }]
        }
      />
    </CanvasMarker>
  );
}

export function PinMarker({ pin }: { pin: MapPin }): ReactElement {
  return (
    <CanvasMarker at={pin} layer={3}>
      <View
        role="img"
        aria-label={pin.label}
        style={[styles.disc, { backgroundColor: colors[pin.color ?? 'text'] }]}
      >
        <Icon name={pin.icon} size={15} color="onLight" />
      </View>
    </CanvasMarker>
  );
}

export function VehicleMarker({ vehicle }: { vehicle: MapVehicle }): ReactElement {
  const t = useText(messages);
  const color = vehicle.stale ? 'secondary' : 'vehicle';
  const { heading } = vehicle;
  return (
    <CanvasMarker at={useGlide(vehicle)} layer={4}>
      <View
        role="img"
        aria-label={t('vehicle')}
        style={[styles.halo, { backgroundColor: tint(color) }]}
      >
        {typeof heading === 'number' && (
          <View style={[styles.compass, { transform: [{ rotate: `${heading}deg` }] }]}>
            <Icon name="caret-up" size={18} color={color} />
          </View>
        )}
        <View style={[styles.disc, styles.vehicle, { backgroundColor: colors[color] }]}>
          <Icon name="bus" size={17} color="onLight" />
        </View>
      </View>
    </CanvasMarker>
  );
}

const round = { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  stop: { ...round, width: 12, height: 12, borderWidth: 3, backgroundColor: colors.screen },
  mine: { ...round, width: 22, height: 22, borderWidth: 4, borderColor: colors.text },
  disc: { ...round, width: 30, height: 30, borderWidth: 2, borderColor: colors.screen },
  vehicle: { width: 34, height: 34 },
  halo: { ...round, width: 58, height: 58 },
  compass: { position: 'absolute', inset: 0, alignItems: 'center' },
});
