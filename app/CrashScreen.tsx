import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../src/components/ui/EmptyState';
import { IconCircle } from '../src/components/ui/IconCircle';
import { Screen } from '../src/components/ui/Screen';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <EmptyState
        illustration={<IconCircle name="alert-circle-outline" tone="danger" size={88} />}
        title={t('crash.title')}
        description={t('crash.description')}
        action={{ label: t('crash.action'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
