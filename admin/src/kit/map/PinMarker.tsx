import type { LatLng } from '@fleet/contracts';
import { Marker, type Map as MapLibre } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { colors } from '../../theme';
import type { MapPin } from './types';

interface Props {
  map: MapLibre;
  pin: MapPin;
  onMove?: (id: string, to: LatLng) => void;
}

export function PinMarker({ map, pin, onMove }: Props): ReactNode {
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));
  const draggable = Boolean(onMove);
  const dropped = useEffectEvent(() => {
    const { lat, lng } = marker.getLngLat();
    // The pin goes back until its owner accepts the move, so that a refused one leaves no trace.
    marker.setLngLat([pin.lng, pin.lat]);
    onMove?.(pin.id, { lat, lng });
  });

  useEffect(() => {
    marker.setLngLat([pin.lng, pin.lat]).setDraggable(draggable);
    marker.getElement().setAttribute('aria-label', pin.title);
  }, [marker, pin.lat, pin.lng, pin.title, draggable]);

  useEffect(() => {
    const drag = marker.addTo(map).on('dragend', () => dropped());
    return () => {
      drag.unsubscribe();
      marker.remove();
    };
  }, [map, marker]);

  return createPortal(
    <div className="map-pin" title={pin.title} style={{ background: pin.color ?? colors.accent }}>
      {pin.text}
    </div>,
    marker.getElement(),
  );
}
