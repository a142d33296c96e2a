import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../hooks/useToast';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeletionDialogProps {
  title: string;
  message: string;
  children?: ReactNode;
  confirmLabel: string;
  successMessage: string;
  deleteData: () => Promise<void>;
  onClose: () => void;
}

/** Confirms and runs a deletion. After a failure it stays open for another attempt. */
export function DeletionDialog({
  message,
  children,
  successMessage,
  deleteData,
  onClose,
  ...dialogProps
}: DeletionDialogProps): ReactElement {
  const { t } = useTranslation('data');
  const showToast = useToast();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  async function runDeletion(): Promise<void> {
    setStatus('deleting');
    try {
      await deleteData();
      onClose();
      showToast({ tone: 'success', message: successMessage });
    } catch {
      setStatus('failed');
    }
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      isBusy={status === 'deleting'}
      onConfirm={() => void runDeletion()}
      onCancel={onClose}
    >
      {/* First, because with large text the end of the dialog is scrolled out of view. */}
      {status === 'failed' && (
        <Banner tone="danger" icon="alert-circle" message={t('deleteFailed')} />
      )}
      <AppText color="secondary">{message}</AppText>
      {children}
    </ConfirmDialog>
  );
}
