import type { Coordinates, NameData } from '../map-data';
import type { Road, RoadMap, RoadRules, TurnRestriction } from '../road-map';
import type { ClipArea } from './clip-area';
import type { OsmNode, OsmRelation, OsmWay, Tags } from './elements';
import { NameCollector } from './name-collector';
import { isWater, readName } from './name-tags';
import { NodeStore } from './node-store';
import { joinRings, seaRings } from './rings';
import { blocksVehicles, readRestrictionKind, readRoadRules } from './road-tags';

/** Everything that a pack needs of an OpenStreetMap file. */
export interface Extract {
  roadMap: RoadMap;
  names: NameData;
  /** Each body of inland water: its shores and islands, filled by the even-odd rule. */
  water: Coordinates[][];
  /** Empty if the file has no coastline. */
  sea: Coordinates[];
}

/** Takes a file's nodes, then its ways, then its relations, and keeps those in the area. */
export class ExtractBuilder {
  private readonly nodes = new NodeStore();
  private readonly names = new NameCollector();
  private readonly roads: Road[] = [];
  private readonly roadByWay = new Map<number, number>();
  /** Relations come last, so any way that one might use as part of a ring is kept until then. */
  private readonly nodesByWay = new Map<number, number[]>();
  private readonly restrictions: TurnRestriction[] = [];
  private readonly barriers: number[] = [];
  private readonly water: Coordinates[][] = [];
  private readonly coastline: number[][] = [];

  constructor(private readonly area: ClipArea) {}

  addNode({ id, lon, lat, tags }: OsmNode): void {
    if (!this.area.isNear(lon, lat)) return;
    const node = this.nodes.add(id, lon, lat);
    if (blocksVehicles(tags)) this.barriers.push(node);
    if (this.area.contains(lon, lat)) this.names.addPoint(tags, lon, lat);
  }

  addWay({ id, refs, tags }: OsmWay): void {
    const found = refs.map((ref) => this.nodes.find(ref));
    const nodes = found.includes(-1) ? found.filter((node) => node >= 0) : found;
    if (nodes.length < 2) return;
    if (!tags.building) this.nodesByWay.set(id, nodes);
    if (tags.natural === 'coastline') this.coastline.push(nodes);
    if (!this.touchesArea(nodes)) return;

    const rules = readRoadRules(tags);
    if (rules) return this.addRoad(id, found, rules, tags);
    if (refs[0] !== refs[refs.length - 1]) return;
    if (isWater(tags)) this.addWater(joinRings([nodes], this.nodes));
    this.addMiddle(tags, nodes.slice(1));
  }

  addRelation(relation: OsmRelation): void {
    const { tags, members } = relation;
    const kind = readRestrictionKind(tags);
    if (kind) return this.addRestriction(kind, relation);
    if (tags.type !== 'multipolygon' && tags.type !== 'boundary') return;
    const ways = members
      .filter(({ type }) => type === 'way')
      .map(({ id }) => this.nodesByWay.get(id))
      .filter((way) => way !== undefined);
    if (!ways.some((way) => this.touchesArea(way))) return;

    const name = readName(tags);
    const adminLevel = Number(tags.admin_level);
    if (isWater(tags)) {
      this.addWater(joinRings(ways, this.nodes));
    } else if (tags.boundary !== 'administrative') {
      this.addMiddle(tags, ways.flat());
    } else if (name && adminLevel > 2) {
      const rings = joinRings(ways, this.nodes).map((ring) => this.nodes.coordinates(ring));
      if (rings.length > 0) this.names.boundaries.push({ name, adminLevel, rings });
    }
  }

  finish(): Extract {
    const { nodes, roads, restrictions, barriers, water } = this;
    const positions = { lngE7: nodes.lngE7.toArray(), latE7: nodes.latE7.toArray() };
    return {
      roadMap: { ...positions, roads, restrictions, barriers },
      names: this.names.finish(),
      water,
      sea: seaRings(this.coastline, nodes, this.area.north),
    };
  }

  private touchesArea(nodes: number[]): boolean {
    return nodes.some((node) => this.area.contains(this.nodes.lng(node), this.nodes.lat(node)));
  }

  /** A way with nodes missing becomes several roads, so that no road is invented across the gap. */
  private addRoad(wayId: number, found: number[], rules: RoadRules, tags: Tags): void {
    const name = readName(tags);
    let start = 0;
    for (let end = 0; end <= found.length; end++) {
      if (found[end] >= 0) continue;
      const nodes = end - start === found.length ? found : found.slice(start, end);
      start = end + 1;
      if (nodes.length < 2) continue;
      const { roadClass, flags, limitKmh } = rules;
      this.roadByWay.set(wayId, this.roads.length);
      this.roads.push({ roadClass, flags, limitKmh, name, nodes });
      if (name) this.names.streets.push({ name, roadClass, line: this.nodes.coordinates(nodes) });
    }
  }

  private addWater(rings: number[][]): void {
    if (rings.length > 0) this.water.push(rings.map((ring) => this.nodes.coordinates(ring)));
  }

  private addMiddle(tags: Tags, nodes: number[]): void {
    const lng = nodes.reduce((sum, node) => sum + this.nodes.lng(node), 0) / nodes.length;
    const lat = nodes.reduce((sum, node) => sum + this.nodes.lat(node), 0) / nodes.length;
    this.names.addPoint(tags, lng, lat);
  }

  private addRestriction(kind: TurnRestriction['kind'], { members }: OsmRelation): void {
    const roadsAs = (wanted: string): number[] =>
      members
        .filter(({ type, role }) => type === 'way' && role === wanted)
        .map(({ id }) => this.roadByWay.get(id) ?? -1);
    const via = members.find(({ type, role }) => type === 'node' && role === 'via');
    const viaNode = via && this.nodes.find(via.id);
    // `no_entry` may have several `from` ways, and `no_exit` several `to` ways.
    for (const from of roadsAs('from')) {
      for (const to of roadsAs('to')) {
        const roads = [from, ...roadsAs('via'), to];
        if (!roads.includes(-1) && viaNode !== -1) this.restrictions.push({ kind, roads, viaNode });
      }
    }
  }
}
