import type { Names } from './city';
import type { MapName } from './map-data';

export const inBothLanguages = ({ ar, en }: MapName): Names => ({
  ar: ar ?? en ?? '',
  en: en ?? ar ?? '',
});
