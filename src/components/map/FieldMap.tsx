import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useMapTiles } from '../../hooks/useMapTiles';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { MapBounds, MapCell, MapMarker } from '../../types/map';
import { createBoundsAround, getBoundsCenter, mergeBounds, scaleBounds } from '../../utils/geo';
import { Badge } from '../ui/Badge';
import { GridMap } from './GridMap';
import { ScaleBar } from './ScaleBar';

/** Keeps the outermost markers clear of the edges and the controls. */
const CAMERA_MARGIN_SCALE = 1.4;
/** Keeps a single position from filling the map. */
const MIN_CAMERA_RADIUS_M = 20;
/** With larger text the notice about missing tiles would cover readings, so it precedes the map. */
const MAX_FLOATING_NOTICE_FONT_SCALE = 1.3;

interface FieldMapProps {
  /** What the map shows, for screen readers. */
  summary: string;
  /** The camera fits these bounds, with a margin, whenever another object is passed. Memoize it. */
  cameraBounds: MapBounds;
  /** At most `MAX_MAP_OVERLAY_COUNT` of each. */
  markers?: MapMarker[];
  cells?: MapCell[];
  /** A fixed map without buttons, labels or scale bar. */
  isCompact?: boolean;
  onMarkerPress?: (markerId: string) => void;
  onCellPress?: (cellId: string) => void;
  onVisibleBoundsChange?: (bounds: MapBounds) => void;
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
  /** Absolutely positioned views on top of the map. */
  children?: ReactNode;
}

function addCameraMargin(bounds: MapBounds): MapBounds {
  const minBounds = createBoundsAround(getBoundsCenter(bounds), MIN_CAMERA_RADIUS_M);
  return mergeBounds([scaleBounds(bounds, CAMERA_MARGIN_SCALE), minBounds]) ?? minBounds;
}

/** The platform's map while its tiles load, and otherwise the grid map. */
export function FieldMap({
  summary,
  cameraBounds,
  markers = [],
  cells = [],
  isCompact = false,
  onMarkerPress,
  onCellPress,
  onVisibleBoundsChange,
  style,
  children,
}: FieldMapProps): ReactElement {
  const { tw, theme } = useTheme();
  const { t } = useTranslation('map');
  const isNoticeFloating = useWindowDimensions().fontScale <= MAX_FLOATING_NOTICE_FONT_SCALE;
  const { MapView } = useServices().platform;
  const { tileStatus, markLoaded } = useMapTiles();
  const hasTiles = tileStatus !== 'unavailable';
  const [visibleBounds, setVisibleBounds] = useState<MapBounds | null>(null);

  const [view, setView] = useState({
    cameraBounds,
    hasTiles,
    bounds: addCameraMargin(cameraBounds),
  });
  if (view.cameraBounds !== cameraBounds) {
    setView({ cameraBounds, hasTiles, bounds: addCameraMargin(cameraBounds) });
  } else if (view.hasTiles !== hasTiles) {
    // The other map takes over where the user left this one.
    setView({ cameraBounds, hasTiles, bounds: visibleBounds ?? view.bounds });
  }

  const mapProps = {
    cameraBounds: view.bounds,
    markers,
    cells,
    isInteractive: !isCompact,
    theme,
    onMarkerPress: (markerId: string) => onMarkerPress?.(markerId),
    onCellPress: (cellId: string) => onCellPress?.(cellId),
    onVisibleBoundsChange: (bounds: MapBounds) => {
      setVisibleBounds(bounds);
      onVisibleBoundsChange?.(bounds);
    },
  };

  const notice = !isCompact && !hasTiles && (
    <Badge tone="secondary" icon="cloud-offline-outline" label={t('tilesUnavailable')} />
  );

  return (
    <>
      {notice && !isNoticeFloating && <View style={tw`items-start px-4 py-2`}>{notice}</View>}
      <View style={[tw`overflow-hidden bg-surface`, style]}>
        <View accessible role="img" aria-label={summary} style={tw`absolute inset-0`} />
        <View pointerEvents={isCompact ? 'none' : 'auto'} style={tw`absolute inset-0`}>
          {MapView && hasTiles ? (
            <MapView {...mapProps} onLoad={markLoaded} />
          ) : (
            <GridMap {...mapProps} />
          )}
        </View>
        {/* Until it has loaded, the native map is bright in every theme. */}
        {tileStatus === 'loading' && (
          <View style={tw`absolute inset-0 items-center justify-center bg-surface`}>
            {!isCompact && (
              <ActivityIndicator aria-label={t('loading')} color={theme.colors.primary} />
            )}
          </View>
        )}
        {notice && isNoticeFloating && (
          <View pointerEvents="none" style={tw`absolute left-2.5 right-15 top-2.5 items-start`}>
            {notice}
          </View>
        )}
        {!isCompact && visibleBounds && <ScaleBar visibleBounds={visibleBounds} />}
        {children}
      </View>
    </>
  );
}
