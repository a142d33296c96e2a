import type { CrowdPoint } from '@isogon/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCrowdCamera } from '../../hooks/useCrowdCamera';
import type { CrowdPoints } from '../../hooks/useCrowdPoints';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { computeColorScale, getScaleColor } from '../../services/analysis/colorScale';
import { thinCrowdPoints } from '../../services/crowd/thinCrowdPoints';
import type { MapBounds, MapMarker } from '../../types/map';
import { findExtremes } from '../../utils/findExtremes';
import { FieldMap } from '../map/FieldMap';
import { MapButton } from '../map/MapButton';
import { RampLegend } from '../map/RampLegend';
import { Card } from '../ui/Card';
import { CrowdOverview } from './CrowdOverview';
import { CrowdPointDetails } from './CrowdPointDetails';
import { LoadingChip } from './LoadingChip';

interface CrowdMapCardProps {
  crowd: CrowdPoints;
  onVisibleBoundsChange: (bounds: MapBounds) => void;
}

function getPointId({ lat, lon }: CrowdPoint): string {
  return `${lat},${lon}`;
}

export function CrowdMapCard({ crowd, onVisibleBoundsChange }: CrowdMapCardProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('crowd');
  const { formatNumber } = useFormatter();
  const { cameraBounds, userPosition, isLocating, goToUser } = useCrowdCamera();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const { points } = crowd;
  const drawnPoints = useMemo(() => thinCrowdPoints(points), [points]);
  const selectedPoint = points.find((point) => getPointId(point) === selectedId);
  const scale =
    points.length > 0
      ? computeColorScale(
          points.map(({ f }) => f),
          'sequential',
        )
      : null;

  function createMarkers(): MapMarker[] {
    const markers: MapMarker[] = scale
      ? drawnPoints.map((point) => ({
          kind: 'dot',
          id: getPointId(point),
          lat: point.lat,
          lon: point.lon,
          color: getScaleColor(scale, point.f),
        }))
      : [];
    if (userPosition) {
      markers.push({ kind: 'user', id: 'user', lat: userPosition.lat, lon: userPosition.lon });
    }
    if (selectedPoint) {
      const { lat, lon } = selectedPoint;
      markers.push({ kind: 'selection', id: 'selection', lat, lon });
    }
    return markers;
  }

  function describeMap(): string {
    if (points.length === 0) return t('emptySummary');
    const { min, max } = findExtremes(points, ({ f }) => f);
    return t('summary', {
      count: points.length,
      min: formatNumber(min.f),
      max: formatNumber(max.f),
    });
  }

  return (
    <Card style={tw`grow overflow-hidden p-0`}>
      <FieldMap
        summary={describeMap()}
        cameraBounds={cameraBounds}
        markers={createMarkers()}
        onMarkerPress={(markerId) => setSelectedId(markerId === selectedId ? null : markerId)}
        onVisibleBoundsChange={onVisibleBoundsChange}
        style={tw`min-h-60 grow`}
      >
        {crowd.isLoading && <LoadingChip />}
        <View style={tw`absolute bottom-16 right-2`}>
          <MapButton
            icon="locate"
            label={t('locate.action')}
            isBusy={isLocating}
            onPress={goToUser}
          />
        </View>
      </FieldMap>
      {/* The height fits every state, because a resized map would request its points again. */}
      <View style={tw`min-h-35 justify-center gap-3 border-t border-border px-4 py-3`}>
        <View style={tw`min-h-17 justify-center`}>
          {selectedPoint ? (
            <CrowdPointDetails point={selectedPoint} />
          ) : (
            <CrowdOverview crowd={crowd} />
          )}
        </View>
        {scale && <RampLegend {...scale} title={t('legend')} />}
      </View>
    </Card>
  );
}
