import type { LatLng } from '@fleet/contracts';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng as Coordinate, Marker, Polyline } from 'react-native-maps';
import { colors, mapColors } from '../../theme';
import type { CanvasMarkerProps, CanvasProps } from './types';

const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });

/** Android's map takes these colours; Apple's has only its own dark look. */
const androidStyle = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  ...Object.entries({
    road: mapColors.street,
    'road.highway': mapColors.mainRoad,
    water: mapColors.water,
  }).map(([featureType, color]) => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  })),
];

export function Canvas(props: CanvasProps): ReactElement {
  const { camera, coveredBottom, still, onCentreChange } = props;
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [southWest, northEast] = camera.bounds;

  useEffect(() => {
    if (!ready) return;
    // The map's own padding already clears the sheet.
    const edgePadding = { ...camera.padding, bottom: camera.padding.bottom - coveredBottom };
    map.current?.fitToCoordinates(camera.bounds.map(toCoordinate), { edgePadding });
  }, [ready, camera, coveredBottom]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: (southWest.lat + northEast.lat) / 2,
        longitude: (southWest.lng + northEast.lng) / 2,
        latitudeDelta: northEast.lat - southWest.lat,
        longitudeDelta: northEast.lng - southWest.lng,
      }}
      mapPadding={ready ? { top: 0, left: 0, right: 0, bottom: coveredBottom } : undefined}
      customMapStyle={androidStyle}
      userInterfaceStyle="dark"
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={!still}
      zoomEnabled={!still}
      onPanDrag={props.onGesture}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(at) => onCentreChange?.({ lat: at.latitude, lng: at.longitude })}
    >
      {props.routes.map((route) => (
        <Polyline
          key={route.id}
          coordinates={route.path.map(toCoordinate)}
          strokeColor={colors[route.color ?? 'lines']}
          strokeWidth={4}
          lineDashPattern={route.dashed ? [8, 8] : undefined}
        />
      ))}
      {props.children}
    </MapView>
  );
}

export function CanvasMarker({ at, layer, children }: CanvasMarkerProps): ReactElement {
  return (
    <Marker coordinate={toCoordinate(at)} anchor={{ x: 0.5, y: 0.5 }} zIndex={layer}>
      {children}
    </Marker>
  );
}
