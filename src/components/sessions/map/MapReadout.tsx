import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFieldFormat } from '../../../hooks/useFieldFormat';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { getQuantityValue, type Quantity as MapQuantity } from '../../../services/analysis/anomaly';
import type { HeatMapCell } from '../../../services/analysis/heatMap';
import type { Reading } from '../../../types/session';
import { QualityBadge } from '../../field/QualityBadge';
import { AppText } from '../../ui/AppText';
import { Quantity } from '../../ui/Quantity';

interface ReadoutProps {
  value: number | null;
  quantity: MapQuantity;
  details: string;
  badge?: ReactNode;
}

function Readout({ value, quantity, details, badge }: ReadoutProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const formatField = useFieldFormat();
  return (
    <View accessible aria-live="polite" style={tw`gap-0.5`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
        <Quantity value={formatField(value, quantity.kind)} unit={t('nanotesla')} variant="value" />
        {badge}
      </View>
      <AppText variant="caption" color="secondary" isNumeric>
        {details}
      </AppText>
    </View>
  );
}

export function ReadingReadout({
  reading,
  quantity,
}: {
  reading: Reading;
  quantity: MapQuantity;
}): ReactElement {
  const { t } = useTranslation('session');
  const { formatNumber, formatDistance, formatTimeWithSeconds } = useFormatter();
  const { timeMs, z, h, horizAccM, quality, diffPct } = reading;
  const details = t('map.readingDetails', {
    time: formatTimeWithSeconds(timeMs),
    z: formatNumber(z),
    h: formatNumber(h),
    accuracy:
      horizAccM === null
        ? t('map.noPosition')
        : t('map.accuracy', { distance: formatDistance(horizAccM) }),
  });
  return (
    <Readout
      value={getQuantityValue(reading, quantity)}
      quantity={quantity}
      details={details}
      badge={<QualityBadge quality={quality} diffPct={diffPct} />}
    />
  );
}

export function CellReadout({
  cell,
  quantity,
}: {
  cell: HeatMapCell;
  quantity: MapQuantity;
}): ReactElement {
  const { t } = useTranslation('session');
  const { formatDistance } = useFormatter();
  const details = t('map.cellDetails', {
    count: cell.readingCount,
    size: formatDistance(cell.sizeM),
  });
  return <Readout value={cell.median} quantity={quantity} details={details} />;
}
