import fontUrl from '@expo-google-fonts/cairo/600SemiBold/Cairo_600SemiBold.ttf?url';
import { buildMapStyle, useLanguage, useText } from '@fleet/client';
import { cityCentres } from '@fleet/contracts';
import {
  LngLatBounds,
  Map as MapLibre,
  NavigationControl,
  setWorkerUrl,
  type GeoJSONSource,
  type MapMouseEvent,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { mapColors } from '../../theme';
import { kitMessages } from '../messages';
import { addOverlay, drawFocus, findHit, pointFeatures, routeFeatures, toLngLat } from './overlay';
import { PinMarker } from './PinMarker';
import type { MapViewProps } from './types';
import { useGlidingVehicles } from './useGlidingVehicles';

setWorkerUrl(workerUrl);

const NONE: never[] = [];
const closestZooms = { street: 14.5, district: 11 };

export function MapCanvas(props: MapViewProps): ReactNode {
  const { city, routes = NONE, points = NONE, pins = NONE, vehicles = NONE, fitKey } = props;
  const language = useLanguage();
  const t = useText(kitMessages);
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);

  const frame = useEffectEvent((target: MapLibre, duration: number) => {
    const shown = props.fitTo ?? [
      ...routes.flatMap(({ path }) => path),
      ...points,
      ...pins,
      ...vehicles,
    ];
    if (shown.length === 0) return;
    const bounds = shown.reduce((all, point) => all.extend(toLngLat(point)), new LngLatBounds());
    target.fitBounds(bounds, {
      padding: Math.min(56, target.getContainer().clientHeight / 8),
      maxZoom: closestZooms[props.closest ?? 'street'],
      duration,
    });
  });
  const clicked = useEffectEvent(
    ({ lngLat: { lat, lng }, point, target, originalEvent }: MapMouseEvent) => {
      if (originalEvent.target === target.getCanvas())
        props.onClick?.({ lat, lng }, findHit(target, point));
    },
  );
  const hovered = useEffectEvent(({ point, target }: MapMouseEvent) => {
    target.getCanvas().style.cursor = props.onClick && findHit(target, point) ? 'pointer' : '';
  });
  const controlNames = useEffectEvent(() => ({
    'Map.Title': t('map'),
    'NavigationControl.ZoomIn': t('zoomIn'),
    'NavigationControl.ZoomOut': t('zoomOut'),
  }));

  useEffect(() => {
    const created = new MapLibre({
      container: container.current!,
      style: buildMapStyle({
        apiUrl: `${location.origin}/api`,
        city,
        language,
        fontUrl,
        colors: mapColors,
      }),
      center: toLngLat(cityCentres[city]),
      zoom: 10,
      minZoom: 7,
      maxZoom: 18,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      locale: controlNames(),
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.addControl(new NavigationControl({ showCompass: false }));
    frame(created, 0);
    let isMovedByHand = false;
    created.on('movestart', ({ originalEvent }) => (isMovedByHand ||= Boolean(originalEvent)));
    created.on('resize', () => isMovedByHand || frame(created, 0));
    created.on('style.load', () => {
      addOverlay(created);
      created.on('click', (event) => clicked(event));
      created.on('mousemove', (event) => hovered(event));
      setMap(created);
    });
    return () => {
      setMap(null);
      created.remove();
    };
  }, [city, language]);

  useEffect(() => {
    void map?.getSource<GeoJSONSource>('routes')?.setData(routeFeatures(routes));
  }, [map, routes]);
  useEffect(() => {
    void map?.getSource<GeoJSONSource>('points')?.setData(pointFeatures(points));
  }, [map, points]);
  useEffect(() => {
    if (map) drawFocus(map, props.focus);
  }, [map, props.focus]);
  useGlidingVehicles(map, vehicles);

  const isEmpty = routes.length + points.length + pins.length + vehicles.length === 0;
  const framesFirst = isEmpty || Boolean(props.fitTo);
  useEffect(() => {
    if (map) frame(map, 400);
  }, [map, fitKey, framesFirst]);

  return (
    <>
      <div ref={container} dir="ltr" style={{ height: '100%' }} />
      {map &&
        pins.map((pin) => <PinMarker key={pin.id} map={map} pin={pin} onMove={props.onPinMove} />)}
    </>
  );
}
