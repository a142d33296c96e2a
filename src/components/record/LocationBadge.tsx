import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationSummary } from '../../hooks/useLocationSummary';
import { Badge } from '../ui/Badge';
import { LOCATION_STATUS_STYLES } from './locationStatusStyles';

const MemoizedBadge = memo(Badge);

/** The location card's status in brief, for a window in which the card is scrolled out of view. */
export function LocationBadge(): ReactElement {
  const { t } = useTranslation('record');
  const { status, accuracy } = useLocationSummary();
  return (
    <MemoizedBadge {...LOCATION_STATUS_STYLES[status]} label={accuracy ?? t('location.noGps')} />
  );
}
