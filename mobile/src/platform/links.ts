import type { LatLng } from '@fleet/contracts';
import { Linking, Platform } from 'react-native';

export const callPhone = (phone: string): Promise<void> => Linking.openURL(`tel:${phone}`);

/** Hands the way to a point over to the phone's own map app. */
export function openDirections({ lat, lng }: LatLng, mode: 'drive' | 'walk'): Promise<void> {
  return Linking.openURL(
    Platform.OS === 'ios'
      ? `maps://?daddr=${lat},${lng}&dirflg=${mode[0]}`
      : `geo:${lat},${lng}?q=${lat},${lng}`,
  );
}
