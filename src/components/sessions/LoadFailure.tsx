import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { IconCircle } from '../ui/IconCircle';

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  return (
    <EmptyState
      illustration={<IconCircle name="warning-outline" tone="warning" size={64} />}
      title={t('loadFailed.title')}
      description={t('loadFailed.description')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
