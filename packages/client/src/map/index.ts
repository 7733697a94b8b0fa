export { buildMapStyle, MAP_FONT, type MapColors, type MapStyleOptions } from './style';
