export { gridTown } from './grid-town';
export { PlainDijkstra } from './plain-dijkstra';
export { encodePbf } from './write-pbf';
