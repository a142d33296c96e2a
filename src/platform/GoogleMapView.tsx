import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type Camera,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';

import type { Coordinates } from '../types/location';
import type { MapBounds, MapViewProps } from '../types/map';
import { normalizeBounds } from '../utils/geo';
import { fitCamera, getVisibleBounds, type MapCamera, type ViewportSize } from '../utils/mapCamera';
import { pressOverlayAt } from '../utils/pressOverlayAt';
import { GoogleCell, GoogleMarker } from './GoogleMapOverlays';
import { createGoogleMapStyle } from './googleMapStyle';

/** The width of Google's world at zoom 0, in points. */
const WORLD_WIDTH = 256;

function toGoogleCamera({ center, scale }: MapCamera): Camera {
  return {
    center: { latitude: center.lat, longitude: center.lon },
    zoom: Math.log2((scale * 360) / WORLD_WIDTH),
    heading: 0,
    pitch: 0,
  };
}

/** Across the antimeridian Android reports a negative `longitudeDelta`, and iOS a center past 180°. */
function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapBounds {
  const lonSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return normalizeBounds({
    minLat: latitude - latitudeDelta / 2,
    maxLat: latitude + latitudeDelta / 2,
    minLon: longitude - lonSpan / 2,
    maxLon: longitude + lonSpan / 2,
  });
}

/** Mounting it in a build without an API key crashes the app. */
export function GoogleMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<ViewportSize | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View testID="google-map" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && <SizedGoogleMap {...props} size={size} />}
    </View>
  );
}

// The camera is set by center and zoom, which need no special case at the antimeridian.
function SizedGoogleMap(props: MapViewProps & { size: ViewportSize }): ReactElement {
  const { cameraBounds, markers, cells, isInteractive, theme, size } = props;
  const mapRef = useRef<MapView>(null);
  const visibleBoundsRef = useRef(cameraBounds);
  const [initialCamera] = useState(() => toGoogleCamera(fitCamera(cameraBounds, size)));
  const [isReady, setIsReady] = useState(false);

  function reportVisibleBounds(bounds: MapBounds): void {
    visibleBoundsRef.current = bounds;
    props.onVisibleBoundsChange(bounds);
  }

  // The native map reports a region only after it has moved, so the fitted area is reported here.
  const showBounds = useEffectEvent((bounds: MapBounds) => {
    const camera = fitCamera(bounds, size);
    mapRef.current?.setCamera(toGoogleCamera(camera));
    reportVisibleBounds(getVisibleBounds(camera));
  });
  useEffect(() => {
    if (isReady) showBounds(cameraBounds);
  }, [cameraBounds, isReady]);

  function pressPosition(position: Coordinates): void {
    pressOverlayAt(position, fitCamera(visibleBoundsRef.current, size), props);
  }

  function handleMapPress({ nativeEvent: { coordinate } }: MapPressEvent): void {
    pressPosition({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={createGoogleMapStyle(theme)}
      // The base of the custom style. By default it follows the system, not the app's theme.
      userInterfaceStyle="light"
      initialCamera={initialCamera}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // The scale bar, the visible bounds and the compass rose all assume that north is up.
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={props.onLoad}
      onRegionChangeComplete={(region) => reportVisibleBounds(toBounds(region))}
      onPress={handleMapPress}
    >
      {cells.map((cell) => (
        <GoogleCell key={cell.id} cell={cell} themeName={theme.name} />
      ))}
      {markers.map((marker) => (
        <GoogleMarker
          key={marker.id}
          marker={marker}
          themeName={theme.name}
          onPress={pressPosition}
        />
      ))}
    </MapView>
  );
}
