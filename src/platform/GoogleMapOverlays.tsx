import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Marker, Polygon } from 'react-native-maps';

import { DOT_IMAGES, SYMBOL_IMAGES } from '../../assets/images/markers';
import { CELL_OPACITY } from '../constants/map';
import type { Coordinates } from '../types/location';
import type { MapCell, MapMarker } from '../types/map';
import type { ThemeName } from '../types/theme';
import { getPaletteIndex, getPaletteName, getRampColor } from '../utils/colorRamps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const Z_INDEXES: Record<MapMarker['kind'], number> = { dot: 1, user: 2, waypoint: 3, selection: 4 };
const CELL_ALPHA_HEX = Math.round(CELL_OPACITY * 255).toString(16);

interface GoogleMarkerProps {
  marker: MapMarker;
  themeName: ThemeName;
  onPress: (position: Coordinates) => void;
}

/** An image, because child views are clipped on the New Architecture and `pinColor` keeps only the hue. */
export function GoogleMarker({ marker, themeName, onPress }: GoogleMarkerProps): ReactElement {
  const image =
    marker.kind === 'dot'
      ? DOT_IMAGES[getPaletteName(marker.color.ramp, themeName)][
          getPaletteIndex(marker.color.fraction)
        ]
      : SYMBOL_IMAGES[themeName][marker.kind];
  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lon }}
      // Android has no `icon`. On iOS `image` makes a view, which would need `tracksViewChanges`.
      {...(Platform.OS === 'ios' ? { icon: image } : { image })}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={false}
      zIndex={Z_INDEXES[marker.kind]}
      // iOS centers the map on a tapped marker, so there the tap goes to the map. Android ignores
      // `tappable` and reports the topmost marker, which can be the selection ring.
      tappable={false}
      stopPropagation
      onPress={() => onPress(marker)}
    />
  );
}

/** Not tappable, so that a tap reaches the map, which also considers the markers nearby. */
export function GoogleCell({
  cell,
  themeName,
}: {
  cell: MapCell;
  themeName: ThemeName;
}): ReactElement {
  const { minLat, minLon, maxLat, maxLon } = cell.bounds;
  return (
    <Polygon
      coordinates={[
        { latitude: minLat, longitude: minLon },
        { latitude: minLat, longitude: maxLon },
        { latitude: maxLat, longitude: maxLon },
        { latitude: maxLat, longitude: minLon },
      ]}
      fillColor={getRampColor(cell.color, themeName) + CELL_ALPHA_HEX}
      strokeWidth={0}
      tappable={false}
    />
  );
}
