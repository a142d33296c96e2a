import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { MAX_SESSION_NAME_LENGTH } from '../../services/sessions/sessionRepository';
import type { Session } from '../../types/session';
import { DeletionDialog } from '../data/DeletionDialog';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { PromptDialog } from '../ui/PromptDialog';

/** The header's Rename and Delete buttons, with their dialogs. */
export function SessionActions({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const { sessions, recorder } = useServices();
  const navigation = useNavigation();
  const isRecording = useAtomValue(recorder.activeSessionIdAtom) === session.id;
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);

  // An export or upload of the session ends by itself once the session is gone.
  async function deleteSession(): Promise<void> {
    if (isRecording) await recorder.abortRecording();
    await sessions.deleteSession(session.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon="pencil" label={t('rename.action')} onPress={() => setDialog('rename')} />
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('delete.action')}
        onPress={() => setDialog('delete')}
      />
      {dialog === 'rename' && (
        <PromptDialog
          title={t('rename.title')}
          label={t('rename.label')}
          initialText={session.name}
          maxLength={MAX_SESSION_NAME_LENGTH}
          requiredMessage={t('rename.required')}
          onSave={(name) => sessions.renameSession(session.id, name)}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <DeletionDialog
          title={t('delete.title')}
          message={t('delete.message', { name: session.name })}
          confirmLabel={t('common:actions.delete')}
          successMessage={t('delete.done')}
          deleteData={deleteSession}
          onClose={() => setDialog(null)}
        >
          {isRecording && <AppText color="secondary">{t('delete.stopsRecording')}</AppText>}
          {session.share.state !== 'local' && (
            <AppText color="secondary">{t('delete.keepsShared')}</AppText>
          )}
        </DeletionDialog>
      )}
    </>
  );
}
