import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionAnalysis } from '../../hooks/useSessionAnalysis';
import { ToggleChip } from './ToggleChip';

/** Absent when the session has no model values. */
export function AnomalyToggle({ analysis }: { analysis: SessionAnalysis }): ReactElement | null {
  const { t } = useTranslation('session');
  if (!analysis.medianOffset) return null;
  return (
    <ToggleChip
      label={t('anomaly.toggle')}
      isOn={analysis.quantity.kind === 'anomaly'}
      onChange={analysis.setIsAnomalyShown}
    />
  );
}
