import { BACKWARD, DRIVABLE, FORWARD, LOCAL_ONLY, RAMP, STOPPABLE, WALKABLE } from '../road-map';
import { readHouseNumber, readName } from './name-tags';
import { blocksVehicles, readRestrictionKind, readRoadRules } from './road-tags';

const KERB = WALKABLE | STOPPABLE;

it.each([
  [{ highway: 'residential' }, DRIVABLE | KERB],
  [{ highway: 'primary', oneway: '-1' }, BACKWARD | KERB],
  [{ highway: 'primary', oneway: 'reversible' }, WALKABLE],
  [{ highway: 'primary', junction: 'roundabout' }, FORWARD | WALKABLE],
  [{ highway: 'motorway' }, FORWARD],
  [{ highway: 'motorway', oneway: 'no' }, DRIVABLE],
  [{ highway: 'trunk_link', oneway: 'yes' }, FORWARD | RAMP | WALKABLE],
  [{ highway: 'primary', bridge: 'viaduct' }, DRIVABLE | WALKABLE],
  [{ highway: 'primary', tunnel: 'yes', foot: 'no' }, DRIVABLE],
  [{ highway: 'residential', access: 'private' }, WALKABLE],
  [{ highway: 'residential', access: 'no' }, 0],
  [{ highway: 'residential', access: 'private', motorcar: 'yes' }, DRIVABLE | KERB],
  [{ highway: 'residential', motor_vehicle: 'destination' }, DRIVABLE | KERB | LOCAL_ONLY],
  [{ highway: 'service', service: 'driveway' }, DRIVABLE | WALKABLE],
  [{ highway: 'primary', maxheight: '2.8' }, WALKABLE],
  [{ highway: 'primary', 'maxheight:physical': '3,2 m' }, WALKABLE],
  [{ highway: 'primary', maxheight: `11'0"` }, WALKABLE],
  [{ highway: 'primary', maxheight: `12'` }, DRIVABLE | KERB],
  [{ highway: 'primary', maxheight: 'default', maxwidth: '2.5' }, DRIVABLE | KERB],
  [{ highway: 'residential', maxwidth: '2' }, WALKABLE],
  [{ highway: 'residential', smoothness: 'impassable' }, WALKABLE],
  [{ highway: 'residential', tourist_bus: 'no' }, WALKABLE],
  [{ highway: 'steps' }, WALKABLE],
  [{ highway: 'construction' }, undefined],
  [{ highway: 'constructor' }, undefined],
])('reads the road %j', (tags, flags) => {
  expect(readRoadRules(tags)?.flags).toBe(flags);
});

it.each([
  ['60', 60],
  ['30 mph', 48],
  ['none', 0],
])('reads the limit %s', (maxspeed, kmh) => {
  expect(readRoadRules({ highway: 'primary', maxspeed }).limitKmh).toBe(kmh);
});

it.each([
  [{ barrier: 'gate' }, false],
  [{ barrier: 'gate', access: 'private' }, true],
  [{ barrier: 'gate', access: 'destination', locked: 'yes' }, true],
  [{ barrier: 'checkpoint' }, false],
  [{ barrier: 'height_restrictor', maxheight: '2.2' }, true],
  [{ barrier: 'planter' }, true],
  [{ barrier: 'bollard' }, true],
  [{ barrier: 'bollard', motor_vehicle: 'yes' }, false],
])('reads the barrier %j', (tags, isBlocked) => {
  expect(blocksVehicles(tags)).toBe(isBlocked);
});

it.each([
  [{ restriction: 'no_left_turn', except: 'psv' }, 'no'],
  [{ restriction: 'no_left_turn', except: 'bicycle;motor_vehicle' }, null],
  [{ 'restriction:motorcar': 'only_straight_on' }, 'only'],
  [{ 'restriction:hgv': 'no_u_turn' }, null],
])('reads the restriction %j', (tags, kind) => {
  expect(readRestrictionKind({ type: 'restriction', ...tags })).toBe(kind);
});

it('sorts names by their script, and reads Arabic house numbers', () => {
  const tags = { name: 'شارع فؤاد', 'name:en': 'Fouad Street', old_name: 'Rosette;Canopic Way' };
  expect(readName(tags)).toEqual({
    ar: 'شارع فؤاد',
    en: 'Fouad Street',
    aliases: ['Rosette', 'Canopic Way'],
  });
  expect(readHouseNumber({ 'addr:housenumber': '١٢ أ' })).toBe(12);
});
