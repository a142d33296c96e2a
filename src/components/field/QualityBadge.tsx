import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Quality } from '../../types/geomagnetism';
import type { Tone } from '../../types/theme';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

export const QUALITY_STYLES: Record<Quality, { tone: Tone; icon: IconName }> = {
  good: { tone: 'success', icon: 'checkmark-circle' },
  fair: { tone: 'warning', icon: 'alert-circle' },
  poor: { tone: 'danger', icon: 'close-circle' },
};

interface QualityBadgeProps {
  quality: Quality;
  diffPct: number | null;
}

export function QualityBadge({ quality, diffPct }: QualityBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const qualityName = t(`quality.${quality}`);
  const label =
    diffPct === null
      ? qualityName
      : t('qualityWithDifference', { quality: qualityName, percent: formatNumber(diffPct, 1) });
  return <Badge label={label} {...QUALITY_STYLES[quality]} />;
}
