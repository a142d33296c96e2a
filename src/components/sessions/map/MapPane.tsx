import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMapLayer } from '../../../hooks/useMapLayer';
import type { SessionView } from '../../../hooks/useSessionView';
import { useTheme } from '../../../hooks/useTheme';
import { getAreaToLoad, getSessionBounds } from '../../../services/analysis/mapGeometry';
import type { Coordinates } from '../../../types/location';
import type { MapBounds } from '../../../types/map';
import { createBoundsAround } from '../../../utils/geo';
import { MapButton } from '../../map/MapButton';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconCircle } from '../../ui/IconCircle';
import { LoadingState } from '../../ui/LoadingState';
import { AnomalyToggle } from '../AnomalyToggle';
import { LoadFailure } from '../LoadFailure';
import { OffsetSwitch } from '../OffsetSwitch';
import { TaskProgress } from '../TaskProgress';
import { ToggleChip } from '../ToggleChip';
import { SessionMap } from './SessionMap';

const FOCUS_RADIUS_M = 25;

interface MapPaneProps {
  view: SessionView;
  /** Where the map opens. Null shows the whole track. */
  focus: Coordinates | null;
}

export function MapPane({ view, focus }: MapPaneProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('session');
  const sessionBounds = useMemo(() => getSessionBounds(view.snapshot), [view.snapshot]);
  return (
    <Card style={tw`grow overflow-hidden p-0`}>
      {sessionBounds ? (
        <MapContent view={view} focus={focus} sessionBounds={sessionBounds} />
      ) : (
        <EmptyState
          illustration={<IconCircle name="map-outline" tone="secondary" size={64} />}
          title={t('map.noPositions.title')}
          description={t('map.noPositions.description')}
        />
      )}
    </Card>
  );
}

function MapContent({
  view,
  focus,
  sessionBounds,
}: MapPaneProps & { sessionBounds: MapBounds }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('session');
  const { snapshot, analysis, isHeatMap, setIsHeatMap } = view;
  const [cameraBounds, setCameraBounds] = useState(() =>
    focus ? createBoundsAround(focus, FOCUS_RADIUS_M) : sessionBounds,
  );
  const [visibleBounds, setVisibleBounds] = useState(cameraBounds);
  const area = getAreaToLoad(sessionBounds, visibleBounds);
  const layerTask = useMapLayer({
    snapshot,
    sessionBounds,
    area,
    quantity: analysis.quantity,
    isHeatMap,
  });

  if (layerTask.status === 'failed') return <LoadFailure onRetry={layerTask.restart} />;
  return (
    <>
      <View style={tw`flex-row flex-wrap justify-between px-4 py-1`}>
        <ToggleChip label={t('map.heatMap')} isOn={isHeatMap} onChange={setIsHeatMap} />
        <AnomalyToggle analysis={analysis} />
      </View>
      {layerTask.result ? (
        <SessionMap
          view={view}
          layer={layerTask.result}
          cameraBounds={cameraBounds}
          onVisibleBoundsChange={setVisibleBounds}
        >
          {area !== sessionBounds && (
            <View style={tw`absolute bottom-16 right-2`}>
              <MapButton
                icon="scan-outline"
                label={t('map.showAll')}
                onPress={() => setCameraBounds({ ...sessionBounds })}
              />
            </View>
          )}
          {isHeatMap && (
            <TaskProgress
              label={t('map.heatMapProgress')}
              task={layerTask}
              onCancel={() => setIsHeatMap(false)}
              style={tw`absolute inset-x-3 bottom-3`}
            />
          )}
        </SessionMap>
      ) : (
        <LoadingState label={t('loading')} />
      )}
      <View style={tw`px-2`}>
        <OffsetSwitch analysis={analysis} />
      </View>
    </>
  );
}
