import { useEffect, useEffectEvent, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapBounds } from '../types/map';
import { fitCamera, getVisibleBounds, type MapCamera } from '../utils/mapCamera';

interface CameraState {
  fittedBounds: MapBounds;
  camera: MapCamera;
  isMoving: boolean;
}

interface MapCameraControls {
  /** Null until the first layout. */
  camera: MapCamera | null;
  handleLayout: (event: LayoutChangeEvent) => void;
  /** One step of a movement. The visible area is reported after `finishMovement`. */
  moveCamera: (update: (camera: MapCamera) => MapCamera) => void;
  finishMovement: () => void;
}

/** The camera of the grid map. It fits `cameraBounds` whenever another object is passed. */
export function useMapCamera(
  cameraBounds: MapBounds,
  onVisibleBoundsChange: (bounds: MapBounds) => void,
): MapCameraControls {
  const [state, setState] = useState<CameraState | null>(null);
  if (state && state.fittedBounds !== cameraBounds) {
    setState({
      ...state,
      fittedBounds: cameraBounds,
      camera: fitCamera(cameraBounds, state.camera),
    });
  }

  const restingCamera = state && !state.isMoving ? state.camera : null;
  const reportVisibleBounds = useEffectEvent(onVisibleBoundsChange);
  useEffect(() => {
    if (restingCamera) reportVisibleBounds(getVisibleBounds(restingCamera));
  }, [restingCamera]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setState((current) =>
      current
        ? { ...current, camera: { ...current.camera, width, height } }
        : {
            fittedBounds: cameraBounds,
            camera: fitCamera(cameraBounds, { width, height }),
            isMoving: false,
          },
    );
  }

  return {
    camera: state?.camera ?? null,
    handleLayout,
    moveCamera: (update) =>
      setState(
        (current) => current && { ...current, camera: update(current.camera), isMoving: true },
      ),
    finishMovement: () => setState((current) => current && { ...current, isMoving: false }),
  };
}
