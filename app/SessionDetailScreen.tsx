import type { StackScreenProps } from '@react-navigation/stack';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { StackHeader } from '../src/components/navigation/StackHeader';
import { SessionActions } from '../src/components/sessions/SessionActions';
import { SessionContent } from '../src/components/sessions/SessionContent';
import { SessionFooter } from '../src/components/sessions/SessionFooter';
import { SessionTotals } from '../src/components/sessions/SessionTotals';
import { ShareStatus } from '../src/components/sharing/ShareStatus';
import { EmptyState } from '../src/components/ui/EmptyState';
import { IconCircle } from '../src/components/ui/IconCircle';
import { Screen } from '../src/components/ui/Screen';
import { useIsShareSettled } from '../src/hooks/useIsShareSettled';
import { useServices } from '../src/hooks/useServices';
import type { RootStackParamList } from '../src/types/navigation';
import type { Session } from '../src/types/session';

/** In points at 100% text. In a shorter window the totals would push the pane's values out of view. */
const MIN_HEIGHT_FOR_TOTALS_FIRST = 640;

export function SessionDetailScreen({
  route,
  navigation,
}: StackScreenProps<RootStackParamList, 'SessionDetail'>): ReactElement {
  const { t } = useTranslation('session');
  const sessions = useAtomValue(useServices().sessions.sessionsAtom);
  const session = sessions?.find(({ id }) => id === route.params.sessionId);

  if (!session) {
    return (
      <Screen header={<StackHeader title={t('title')} />}>
        <EmptyState
          illustration={<IconCircle name="trash-outline" tone="secondary" size={64} />}
          title={t('deleted.title')}
          description={t('deleted.description')}
          action={{ label: t('deleted.action'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return <SessionDetail key={session.id} session={session} />;
}

function SessionDetail({ session }: { session: Session }): ReactElement {
  // An earlier upload needs no banner, which would shrink the graph.
  const isShareSettled = useIsShareSettled(session);
  const { height, fontScale } = useWindowDimensions();
  const areTotalsFirst = height >= MIN_HEIGHT_FOR_TOTALS_FIRST * fontScale;

  return (
    <Screen
      header={<StackHeader title={session.name} actions={<SessionActions session={session} />} />}
      footer={
        session.readingCount > 0 && (
          <SessionFooter session={session} isShareSettled={isShareSettled} />
        )
      }
    >
      {areTotalsFirst && <SessionTotals session={session} />}
      {!isShareSettled && <ShareStatus session={session} />}
      <SessionContent session={session} />
      {!areTotalsFirst && <SessionTotals session={session} />}
    </Screen>
  );
}
