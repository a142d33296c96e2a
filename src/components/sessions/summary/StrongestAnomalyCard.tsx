import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import type { ReadingAnomaly } from '../../../services/analysis/sessionStatistics';
import type { Coordinates } from '../../../types/location';
import type { Reading } from '../../../types/session';
import { hasPosition } from '../../../utils/hasPosition';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Quantity } from '../../ui/Quantity';

export interface JumpHandlers {
  onShowOnGraph: (reading: Reading) => void;
  onShowOnMap: (reading: Reading & Coordinates) => void;
}

interface StrongestAnomalyCardProps extends JumpHandlers {
  anomaly: ReadingAnomaly;
  /** What has been subtracted from the anomaly. */
  offsetNt: number;
}

export function StrongestAnomalyCard({
  anomaly: { reading, anomalyNt },
  offsetNt,
  onShowOnGraph,
  onShowOnMap,
}: StrongestAnomalyCardProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['session', 'common']);
  const { formatSignedNumber, formatTimeWithSeconds } = useFormatter();
  return (
    <Card style={tw`pb-1.5`}>
      <AppText role="heading" variant="captionStrong" color="secondary">
        {t('summary.strongestAnomaly')}
      </AppText>
      <Quantity
        value={formatSignedNumber(anomalyNt)}
        unit={t('common:nanotesla')}
        variant="headline"
        unitVariant="body"
      />
      <AppText variant="caption" color="secondary">
        {t(offsetNt === 0 ? 'summary.anomalyTime' : 'summary.anomalyTimeWithoutOffset', {
          time: formatTimeWithSeconds(reading.timeMs),
          offset: formatSignedNumber(offsetNt),
        })}
      </AppText>
      <View style={tw`mt-1 flex-row flex-wrap gap-x-6`}>
        <Button
          variant="plain"
          icon="pulse"
          label={t('summary.showOnGraph')}
          onPress={() => onShowOnGraph(reading)}
        />
        {hasPosition(reading) && (
          <Button
            variant="plain"
            icon="map-outline"
            label={t('summary.showOnMap')}
            onPress={() => onShowOnMap(reading)}
          />
        )}
      </View>
    </Card>
  );
}
