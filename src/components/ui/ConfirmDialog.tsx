import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  /** Content below the message. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button and disables both buttons. */
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onRequestClose={onCancel}
      buttons={[
        <Button
          key="cancel"
          variant="secondary"
          label={cancelLabel ?? t('actions.cancel')}
          isDisabled={isBusy}
          onPress={onCancel}
        />,
        <Button
          key="confirm"
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />,
      ]}
    >
      {message !== undefined && <AppText color="secondary">{message}</AppText>}
      {children}
    </Dialog>
  );
}
