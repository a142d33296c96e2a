import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { useMapCamera } from '../../hooks/useMapCamera';
import { useTheme } from '../../hooks/useTheme';
import type { MapViewProps } from '../../types/map';
import { findNearestMarker } from '../../utils/findNearestMarker';
import { containsPoint } from '../../utils/geo';
import {
  panCamera,
  projectToCoordinates,
  zoomCamera,
  type ScreenPoint,
} from '../../utils/mapCamera';
import { GraticuleLayer } from './GraticuleLayer';
import { MapButton } from './MapButton';
import { OverlayLayer } from './OverlayLayer';

const BUTTON_ZOOM_FACTOR = 2;
/** In points. Less than a scroll view needs, so that a drag on the map moves only the map. */
const MIN_PAN_DISTANCE = 6;

/** A map without tiles: the overlays on a graticule. It needs no network and no key. */
export function GridMap({
  cameraBounds,
  markers,
  cells,
  isInteractive,
  theme,
  onMarkerPress,
  onCellPress,
  onVisibleBoundsChange,
}: Omit<MapViewProps, 'onLoad'>): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('map');
  const { camera, handleLayout, moveCamera, finishMovement } = useMapCamera(
    cameraBounds,
    onVisibleBoundsChange,
  );

  function selectOverlay(tap: ScreenPoint): void {
    if (!camera) return;
    const marker = findNearestMarker(camera, markers, tap);
    const coordinates = projectToCoordinates(camera, tap);
    const cell = cells.find(({ bounds }) => containsPoint(bounds, coordinates));
    if (marker) onMarkerPress(marker.id);
    else if (cell) onCellPress(cell.id);
  }

  function zoomAtCenter(factor: number): void {
    moveCamera((current) =>
      zoomCamera(current, factor, { x: current.width / 2, y: current.height / 2 }),
    );
    finishMovement();
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .enabled(isInteractive)
    .runOnJS(true)
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      moveCamera((current) => panCamera(current, { x: changeX, y: changeY })),
    )
    .onEnd(finishMovement);
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveCamera((current) => zoomCamera(current, scaleChange, { x: focalX, y: focalY })),
    )
    .onEnd(finishMovement);
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .enabled(isInteractive)
    .runOnJS(true)
    .onStart(selectOverlay);

  return (
    <View testID="grid-map" onLayout={handleLayout} style={tw`flex-1 bg-surface`}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View aria-hidden collapsable={false} style={tw`absolute inset-0`}>
          {camera && (
            <Svg width={camera.width} height={camera.height} pointerEvents="none">
              <GraticuleLayer camera={camera} theme={theme} hasLabels={isInteractive} />
              <OverlayLayer camera={camera} markers={markers} cells={cells} theme={theme} />
            </Svg>
          )}
        </View>
      </GestureDetector>
      {isInteractive && (
        <View style={tw`absolute right-2 top-2 gap-1.5`}>
          <MapButton
            icon="add"
            label={t('zoomIn')}
            onPress={() => zoomAtCenter(BUTTON_ZOOM_FACTOR)}
          />
          <MapButton
            icon="remove"
            label={t('zoomOut')}
            onPress={() => zoomAtCenter(1 / BUTTON_ZOOM_FACTOR)}
          />
        </View>
      )}
    </View>
  );
}
