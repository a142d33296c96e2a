import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionSnapshot } from '../../hooks/useSessionSnapshot';
import type { Session } from '../../types/session';
import { Banner } from '../ui/Banner';
import { LoadingState } from '../ui/LoadingState';
import { EmptySession } from './EmptySession';
import { LoadFailure } from './LoadFailure';
import { SessionPanes } from './SessionPanes';

/** Loads the session's readings and shows its panes, or the reason why there are none. */
export function SessionContent({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('session');
  const { snapshotTask, unreadableReadingCount } = useSessionSnapshot(session);
  const { result: snapshot, status, restart } = snapshotTask;
  const isRecording = session.endedAt === null;

  if (session.readingCount === 0) return <EmptySession session={session} />;
  if (status === 'failed') return <LoadFailure onRetry={restart} />;
  if (!snapshot?.readingCount) {
    return status === 'running' ? (
      <LoadingState label={t('loading')} />
    ) : (
      <LoadFailure onRetry={restart} />
    );
  }

  return (
    <>
      {isRecording && (
        <Banner
          tone="primary"
          icon="radio-button-on"
          message={t('stillRecording', { count: snapshot.readingCount })}
          actions={[{ label: t('refresh'), onPress: restart }]}
        />
      )}
      {unreadableReadingCount > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          message={t('unreadable', { count: unreadableReadingCount })}
        />
      )}
      <SessionPanes snapshot={snapshot} />
    </>
  );
}
