import type { Coordinates } from './location';
import type { Theme } from './theme';

/** Degrees. `minLon > maxLon` means that the area crosses the antimeridian. */
export interface MapBounds {
  minLat: number;
  minLon: number;
  maxLat: number;
  maxLon: number;
}

export type ColorRamp = 'sequential' | 'diverging';

export interface RampColor {
  ramp: ColorRamp;
  /** 0 at the low end of the ramp, 1 at the high end. */
  fraction: number;
}

export type SymbolKind = 'waypoint' | 'selection' | 'user';

/** Only dots and waypoints can be pressed. */
export type MapMarker = Coordinates & { id: string } & (
    { kind: 'dot'; color: RampColor } | { kind: SymbolKind }
  );

export interface MapCell {
  id: string;
  bounds: MapBounds;
  color: RampColor;
}

/** The interface that the Google map, the grid map and the test fake implement. */
export interface MapViewProps {
  /** The camera fits these bounds at mount and whenever another object is passed. */
  cameraBounds: MapBounds;
  markers: MapMarker[];
  cells: MapCell[];
  isInteractive: boolean;
  theme: Theme;
  onMarkerPress: (markerId: string) => void;
  onCellPress: (cellId: string) => void;
  /** Called with the visible area after the first layout and after each camera movement. */
  onVisibleBoundsChange: (bounds: MapBounds) => void;
  onLoad: () => void;
}
