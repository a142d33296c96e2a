import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { useMapCamera } from '../../hooks/useMapCamera';
import { useTheme } from '../../hooks/useTheme';
import type { MapViewProps } from '../../types/map';
import { panCamera, projectToCoordinates, zoomCamera } from '../../utils/mapCamera';
import { pressOverlayAt } from '../../utils/pressOverlayAt';
import { GraticuleLabels } from './GraticuleLabels';
import { GraticuleLayer } from './GraticuleLayer';
import { LandLayer } from './LandLayer';
import { MapButton } from './MapButton';
import { OverlayLayer } from './OverlayLayer';

const BUTTON_ZOOM_FACTOR = 2;
/** In points. Less than a scroll view needs, so that a drag on the map moves only the map. */
const MIN_PAN_DISTANCE = 6;

/** A map without tiles: the overlays on a graticule. It needs no network and no key. */
export function GridMap(props: Omit<MapViewProps, 'onLoad'>): ReactElement {
  const { cameraBounds, markers, cells, isInteractive, theme, onVisibleBoundsChange } = props;
  const { tw } = useTheme();
  const { t } = useTranslation('map');
  const { camera, handleLayout, moveCamera, finishMovement } = useMapCamera(
    cameraBounds,
    onVisibleBoundsChange,
  );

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
    .onStart(
      (point) => camera && pressOverlayAt(projectToCoordinates(camera, point), camera, props),
    );

  return (
    <View testID="grid-map" onLayout={handleLayout} style={tw`flex-1 bg-surface`}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View aria-hidden collapsable={false} style={tw`absolute inset-0`}>
          {camera && (
            <Svg width={camera.width} height={camera.height} pointerEvents="none">
              <LandLayer camera={camera} theme={theme} />
              <GraticuleLayer camera={camera} theme={theme} />
              <OverlayLayer camera={camera} markers={markers} cells={cells} theme={theme} />
            </Svg>
          )}
          {camera && isInteractive && <GraticuleLabels camera={camera} />}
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
