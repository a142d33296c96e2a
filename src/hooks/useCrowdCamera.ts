import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectLastKnownFix } from '../services/position/fixRules';
import type { Coordinates } from '../types/location';
import type { MapBounds } from '../types/map';
import { createBoundsAround, WORLD_BOUNDS } from '../utils/geo';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** About a town: some twenty of the finest cells across. */
const LOCAL_RADIUS_M = 7000;

interface CrowdView {
  cameraBounds: MapBounds;
  userPosition: Coordinates | null;
}

interface CrowdCamera extends CrowdView {
  isLocating: boolean;
  goToUser: () => Promise<void>;
}

function createView(userPosition: Coordinates | null): CrowdView {
  return {
    userPosition,
    cameraBounds: userPosition ? createBoundsAround(userPosition, LOCAL_RADIUS_M) : WORLD_BOUNDS,
  };
}

/** Starts at the last known position, or with the whole world. Only `goToUser` asks for a fix. */
export function useCrowdCamera(): CrowdCamera {
  const { position, platform, store } = useServices();
  const { t } = useTranslation(['crowd', 'common']);
  const showToast = useToast();
  const [isLocating, setIsLocating] = useState(false);
  const [view, setView] = useState(() =>
    createView(selectLastKnownFix(store.get(position.lastFixAtom), platform.clock.getTimeMs())),
  );

  async function goToUser(): Promise<void> {
    setIsLocating(true);
    const result = await position.locate();
    setIsLocating(false);
    if (result.status === 'located') return setView(createView(result.fix));

    const needsSystemSettings = result.status === 'denied' && !result.canAskAgain;
    showToast({
      tone: 'warning',
      message: t(`locate.${result.status}`),
      action: needsSystemSettings
        ? { label: t('common:actions.settings'), onPress: platform.device.openSystemSettings }
        : undefined,
    });
  }

  return { ...view, isLocating, goToUser };
}
