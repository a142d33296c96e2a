import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionList } from '../../hooks/useSessionList';
import { DipoleIllustration } from '../field/DipoleIllustration';
import { EmptyState } from '../ui/EmptyState';
import { IconCircle } from '../ui/IconCircle';
import { LoadingState } from '../ui/LoadingState';

/** What the Data tab shows while it has no session to list. */
export function SessionListPlaceholder({ list }: { list: SessionList }): ReactElement {
  const { t } = useTranslation(['data', 'common']);
  const navigation = useNavigation();

  switch (list.status) {
    case 'loading':
      return <LoadingState label={t('loading')} />;
    case 'failed':
      return (
        <EmptyState
          illustration={<IconCircle name="alert-circle-outline" tone="danger" size={72} />}
          title={t('loadFailed.title')}
          description={t('loadFailed.description')}
          action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: list.retry }}
        />
      );
    case 'loaded':
      return (
        <EmptyState
          illustration={<DipoleIllustration />}
          title={t('empty.title')}
          description={t('empty.description')}
          action={{
            label: t('empty.action'),
            icon: 'pulse',
            onPress: () => navigation.navigate('Tabs', { screen: 'Record' }),
          }}
        />
      );
  }
}
