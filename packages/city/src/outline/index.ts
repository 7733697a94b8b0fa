import type { CityName } from '../city';
import type { Outline } from '../map-data';
import { places as alexandriaPlaces } from './alexandria/places';
import { roads as alexandriaRoads } from './alexandria/roads';
import { water as alexandriaWater } from './alexandria/water';
import { eastBank } from './cairo/east-bank';
import { easternTowns } from './cairo/eastern-towns';
import { nile } from './cairo/nile';
import { roads as cairoRoads } from './cairo/roads';
import { westBank } from './cairo/west-bank';
import { joinRoads } from './junctions';

/** Model-written sketches, from general knowledge. Positions can be a kilometre or more out. */
export const outlines: Record<CityName, Outline> = {
  cairo: {
    places: [...eastBank, ...westBank, ...easternTowns],
    roads: joinRoads(cairoRoads),
    water: nile,
  },
  alexandria: {
    places: alexandriaPlaces,
    roads: joinRoads(alexandriaRoads),
    water: alexandriaWater,
  },
};
