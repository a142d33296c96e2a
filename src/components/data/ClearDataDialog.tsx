import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { clearStoredData } from '../../services/clearStoredData';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { DeletionDialog } from './DeletionDialog';

/** Open while mounted. */
export function ClearDataDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('data');
  const services = useServices();
  const isRecording = useAtomValue(services.recorder.isRecordingAtom);
  return (
    <DeletionDialog
      title={t('clear.title')}
      message={t('clear.message')}
      confirmLabel={t('clear.confirm')}
      successMessage={t('clear.cleared')}
      deleteData={() => clearStoredData(services)}
      onClose={onClose}
    >
      {isRecording && (
        <Banner tone="warning" icon="warning" message={t('clear.recordingWarning')} />
      )}
      <AppText color="secondary">{t('clear.kept')}</AppText>
    </DeletionDialog>
  );
}
