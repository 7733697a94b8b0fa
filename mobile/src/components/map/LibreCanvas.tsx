import 'maplibre-gl/dist/maplibre-gl.css';
import { buildMapStyle, useLanguage, useText } from '@fleet/client';
import { Asset } from 'expo-asset';
import { type GeoJSONSource, Map as LibreMap, Marker, getVersion, setWorkerUrl } from 'maplibre-gl';
import {
  type ReactElement,
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { apiUrl } from '../../api/address';
import { fontFiles } from '../../fonts';
import { useCity } from '../../hooks/useCity';
import { colors, mapColors } from '../../theme';
import { messages } from '../messages';
import { Text } from '../Text';
import type { CanvasMarkerProps, CanvasProps } from './types';
import { useMapCredit } from './useMapCredit';

setWorkerUrl(`${process.env.EXPO_BASE_URL}/_expo/maplibre-worker-${getVersion()}.mjs`);

const MapContext = createContext<LibreMap | null>(null);
const routeSource = 'routes';

function addRouteLayers(map: LibreMap): void {
  map.addSource(routeSource, {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: [] },
  });
  for (const dashed of [false, true]) {
    map.addLayer({
      id: `routes-${dashed ? 'dashed' : 'solid'}`,
      type: 'line',
      source: routeSource,
      filter: ['==', ['get', 'dashed'], dashed],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': ['get', 'color'],
        'line-width': 4,
        ...(dashed && { 'line-dasharray': [1, 2] }),
      },
    });
  }
}

export function Canvas(props: CanvasProps): ReactElement {
  const { camera, routes, still } = props;
  const language = useLanguage();
  const label = useText(messages)('map');
  const city = useCity();
  const credit = useMapCredit();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap | null>(null);

  const firstCamera = useEffectEvent(() => ({
    bounds: camera.bounds,
    fitBoundsOptions: { padding: camera.padding },
  }));
  const shownCamera = useRef<CanvasProps['camera']>(null);
  const refit = useEffectEvent((shown: LibreMap) => {
    if (shownCamera.current === camera || !container.current?.clientHeight) return;
    shownCamera.current = camera;
    // It may not have noticed yet that it is uncovered.
    shown.resize();
    shown.fitBounds(camera.bounds, { padding: camera.padding, duration: 500 });
  });
  const onMoveStart = useEffectEvent((byHand: boolean) => byHand && props.onGesture());
  const reportCentre = useEffectEvent((moved: LibreMap) => {
    const { lat, lng } = moved.getCenter();
    props.onCentreChange?.({ lat, lng });
  });

  useEffect(() => {
    if (!container.current) return;
    const fontUrl = new URL(Asset.fromModule(fontFiles.Cairo_500Medium).uri, location.href).href;
    const created = new LibreMap({
      container: container.current,
      style: buildMapStyle({ apiUrl, city, language, fontUrl, colors: mapColors }),
      ...firstCamera(),
      interactive: !still,
      dragRotate: false,
      touchPitch: false,
      attributionControl: false,
      locale: { 'Map.Title': label },
    });
    created.touchZoomRotate.disableRotation();
    created.on('moveend', () => reportCentre(created));
    created.on('movestart', ({ originalEvent }) => onMoveStart(!!originalEvent));
    // A screen that is covered by another has no size, and cannot be fitted until it shows again.
    created.on('resize', () => requestAnimationFrame(() => refit(created)));
    created.once('style.load', () => {
      addRouteLayers(created);
      setMap(created);
    });
    return () => {
      setMap(null);
      created.remove();
    };
  }, [city, language, label, still]);

  useEffect(() => {
    if (map) refit(map);
  }, [map, camera]);

  // As text, so that a fresh array of the same routes is not tiled again.
  const routesText = JSON.stringify({
    type: 'FeatureCollection',
    features: routes.map(({ path, color = 'lines', dashed = false }) => ({
      type: 'Feature',
      properties: { color: colors[color], dashed },
      geometry: { type: 'LineString', coordinates: path.map(({ lat, lng }) => [lng, lat]) },
    })),
  });
  useEffect(() => {
    void map?.getSource<GeoJSONSource>(routeSource)?.setData(JSON.parse(routesText));
  }, [map, routesText]);

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />
      <MapContext value={map}>{props.children}</MapContext>
      <Text
        variant="chip"
        color="hint"
        style={{ position: 'absolute', right: 18, bottom: props.coveredBottom + 2, fontSize: 10 }}
      >
        {credit}
      </Text>
    </>
  );
}

export function CanvasMarker({ at, layer, children }: CanvasMarkerProps): ReactElement {
  const map = useContext(MapContext);
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));

  useEffect(() => {
    marker.setLngLat([at.lng, at.lat]);
    marker.getElement().style.setProperty('z-index', String(layer));
  }, [marker, at.lat, at.lng, layer]);

  useEffect(() => {
    if (!map) return;
    marker.addTo(map);
    // MapLibre calls every marker a button named "Map marker"; ours name themselves.
    for (const name of ['role', 'aria-label']) marker.getElement().removeAttribute(name);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(children, marker.getElement());
}
