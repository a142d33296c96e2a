import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFailedToast } from '../../hooks/useSaveFailedToast';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { getEndSequence, getSentReadingCount } from '../../services/sharing/shareProgress';
import type { Session } from '../../types/session';
import { Button } from '../ui/Button';
import { ConsentDialog } from './ConsentDialog';

export function ShareButton({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('sharing');
  const { settings, sharing } = useServices();
  const { hasSharingConsent } = useSettings();
  const showSaveFailed = useSaveFailedToast();
  const [isAskingConsent, setIsAskingConsent] = useState(false);

  const { share, readingCount } = session;
  const isEverythingSent = getSentReadingCount(share) === readingCount;
  const isEverythingQueued =
    share.state === 'queued' &&
    share.skippedReadingCount === 0 &&
    getEndSequence(session) === readingCount;

  async function shareAfterConsent(): Promise<void> {
    setIsAskingConsent(false);
    await settings.updateSettings({ hasSharingConsent: true });
    await sharing.shareSession(session.id);
  }

  function handlePress(): void {
    if (hasSharingConsent) sharing.shareSession(session.id).catch(showSaveFailed);
    else setIsAskingConsent(true);
  }

  return (
    <>
      <Button
        label={t('share')}
        accessibilityLabel={t('shareWithAgency')}
        icon="cloud-upload-outline"
        isDisabled={isEverythingSent || (isEverythingQueued && hasSharingConsent)}
        onPress={handlePress}
      />
      {isAskingConsent && (
        <ConsentDialog
          mode="manual"
          onAgree={() => shareAfterConsent().catch(showSaveFailed)}
          onDecline={() => setIsAskingConsent(false)}
        />
      )}
    </>
  );
}
