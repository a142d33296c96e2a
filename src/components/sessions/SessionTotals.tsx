import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { Session } from '../../types/session';
import { Card } from '../ui/Card';
import { Statistic } from '../ui/Statistic';

export function SessionTotals({ session }: { session: Session }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['session', 'common']);
  const { formatDuration, formatNumber } = useFormatter();
  const { clock } = useServices().platform;
  const { startedAt, endedAt, readingCount, meanF } = session;
  const endMs = endedAt === null ? clock.getTimeMs() : Date.parse(endedAt);

  return (
    <Card style={tw`flex-row flex-wrap gap-x-3 gap-y-2 py-3`}>
      <Statistic
        label={t('totals.duration')}
        value={formatDuration(endMs - Date.parse(startedAt))}
      />
      <Statistic label={t('totals.readings')} value={formatNumber(readingCount)} />
      <Statistic
        label={t('totals.meanF')}
        value={
          meanF === null ? t('common:noValue') : t('valueWithUnit', { value: formatNumber(meanF) })
        }
      />
    </Card>
  );
}
