/** In a browser expo-camera fetches its decoder from another host, so the code is typed there. */
export function PassCamera(): null {
  return null;
}
