import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CrowdPoints } from '../../hooks/useCrowdPoints';
import { Banner } from '../ui/Banner';

export function CrowdBanner({ crowd }: { crowd: CrowdPoints }): ReactElement | null {
  const { t } = useTranslation(['crowd', 'common']);
  if (crowd.status === 'fresh') return null;
  if (crowd.status === 'uncached') {
    return <Banner tone="warning" icon="save-outline" message={t('uncached')} />;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t('unavailable.title')}
      message={t(crowd.points.length > 0 ? 'unavailable.withCache' : 'unavailable.withoutCache')}
      actions={[{ label: t('common:actions.retry'), onPress: crowd.retry }]}
    />
  );
}
