import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useSaveFailedToast } from '../../hooks/useSaveFailedToast';
import { useServices } from '../../hooks/useServices';
import { useShareDisplayState } from '../../hooks/useShareDisplayState';
import { getSentReadingCount, isRejected } from '../../services/sharing/shareProgress';
import type { Session } from '../../types/session';
import { Banner } from '../ui/Banner';
import { SHARE_APPEARANCE } from './shareAppearance';
import { UploadProgress } from './UploadProgress';

/** Renders nothing for a session that is only on the phone. */
export function ShareStatus({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation(['sharing', 'common']);
  const { formatTime } = useFormatter();
  const { sharing } = useServices();
  const showSaveFailed = useSaveFailedToast();
  const hasStorageError = useAtomValue(sharing.hasStorageErrorAtom);
  const state = useShareDisplayState(session);

  const { id, share, readingCount } = session;
  const counts = { sentCount: getSentReadingCount(share), totalCount: readingCount };
  const retry = (): void => void sharing.retryShare(id).catch(showSaveFailed);
  const cancel = (): void => void sharing.cancelShare(id).catch(showSaveFailed);
  const cancelAction = { label: t('cancelUpload'), onPress: cancel };

  function describeQueue(): string {
    if (hasStorageError) return t('status.storageError');
    if (share.hasFailedOffline) return t('status.offline');
    if (share.nextAttemptAt === null) return t('status.waiting');
    return t('status.nextAttempt', { time: formatTime(Date.parse(share.nextAttemptAt)) });
  }

  switch (state) {
    case 'local':
      return null;
    case 'uploading':
      return <UploadProgress session={session} onCancel={cancel} />;
    case 'queued':
      return (
        <Banner
          {...SHARE_APPEARANCE.queued}
          title={t('badge.queued')}
          message={describeQueue()}
          actions={[{ label: t('tryNow'), onPress: retry }, cancelAction]}
        />
      );
    case 'failed':
      return (
        <Banner
          {...SHARE_APPEARANCE.failed}
          title={t('status.uploadFailed')}
          message={t(isRejected(share) ? 'status.rejected' : 'status.unreachable')}
          actions={[{ label: t('common:actions.retry'), onPress: retry }, cancelAction]}
        />
      );
    case 'partlyUploaded':
      return (
        <Banner
          {...SHARE_APPEARANCE.partlyUploaded}
          title={t('badge.partlyUploaded')}
          message={t(
            share.unreadableReadingCount > 0 ? 'status.damaged' : 'status.partlyUploaded',
            counts,
          )}
        />
      );
    case 'uploaded':
      return (
        <Banner
          {...SHARE_APPEARANCE.uploaded}
          title={t('badge.uploaded')}
          message={t('status.uploaded', { count: readingCount })}
        />
      );
  }
}
