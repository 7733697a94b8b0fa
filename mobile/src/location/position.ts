import type { LatLng } from '@fleet/contracts';
import * as Location from 'expo-location';

/** The default is good to 100 m only, which would put a pin on the wrong block. */
const accuracy = Location.Accuracy.High;

/** Asks for the permission if need be. Null when it is refused or the phone has no fix. */
export async function findMyPosition(): Promise<LatLng | null> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({ accuracy });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
