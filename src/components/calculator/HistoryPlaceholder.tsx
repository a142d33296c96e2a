import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalculationList } from '../../hooks/useCalculationList';
import { EmptyState } from '../ui/EmptyState';
import { IconCircle } from '../ui/IconCircle';
import { LoadingState } from '../ui/LoadingState';
import { CompassRose } from './CompassRose';

const ILLUSTRATION_DECLINATION_DEG = 15;

/** What History shows while it has no calculation to list. */
export function HistoryPlaceholder({ list }: { list: CalculationList }): ReactElement {
  const { t } = useTranslation(['calculator', 'common']);
  const navigation = useNavigation();

  if (list.status === 'loading') return <LoadingState label={t('common:loading')} />;
  if (list.status === 'failed') {
    return (
      <EmptyState
        illustration={<IconCircle name="alert-circle-outline" tone="danger" size={72} />}
        title={t('history.loadFailed.title')}
        description={t('history.loadFailed.description')}
        action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: list.retry }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<CompassRose declination={ILLUSTRATION_DECLINATION_DEG} size={144} />}
      title={t('history.empty.title')}
      description={t('history.empty.description')}
      action={{
        label: t('history.empty.action'),
        icon: 'calculator',
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
