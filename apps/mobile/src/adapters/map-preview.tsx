import { Camera, Map, Marker } from '@maplibre/maplibre-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ComponentType, ReactNode } from 'react';
import type { Coordinates } from '../ports/external-apps';
import { LIGHT_COLORS } from '../ui/theme';

const STREET_ZOOM_LEVEL = 14;

export function createMapPreview(styleUrl: string): ComponentType<Coordinates> {
  return function MapPreview({ latitude, longitude }: Coordinates): ReactNode {
    return (
      <Map
        mapStyle={styleUrl}
        androidView="texture"
        logo={false}
        dragPan={false}
        touchZoom={false}
        doubleTapZoom={false}
        doubleTapHoldZoom={false}
        touchRotate={false}
        touchPitch={false}
      >
        <Camera initialViewState={{ center: [longitude, latitude], zoom: STREET_ZOOM_LEVEL }} />
        <Marker lngLat={[longitude, latitude]} anchor="bottom">
          <MapPin size={36} color={LIGHT_COLORS.onBrand} fill={LIGHT_COLORS.brand} />
        </Marker>
      </Map>
    );
  };
}
