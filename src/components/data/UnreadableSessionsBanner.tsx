import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { Banner } from '../ui/Banner';
import { DeletionDialog } from './DeletionDialog';

export function UnreadableSessionsBanner(): ReactElement {
  const { t } = useTranslation(['data', 'common']);
  const { sessions } = useServices();
  const count = useAtomValue(sessions.damageAtom).unreadableSessionCount;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {count > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          title={t('unreadable.title', { count })}
          message={t('unreadable.message')}
          actions={[{ label: t('unreadable.action'), onPress: () => setIsDialogOpen(true) }]}
        />
      )}
      {isDialogOpen && (
        <DeletionDialog
          title={t('unreadable.dialogTitle')}
          message={t('unreadable.dialogMessage')}
          confirmLabel={t('common:actions.delete')}
          successMessage={t('unreadable.deleted')}
          deleteData={sessions.deleteUnreadableSessions}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
