import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SYSTEM_NAME } from './systemName';

interface PermissionDialogProps {
  /** Shows the explanation that precedes the request. Without it, the dialog explains a denial. */
  request?: { isPending: boolean; onConfirm: () => void };
  onClose: () => void;
}

/** One dialog for both messages, because iOS cannot open a modal while another one closes. */
export function PermissionDialog({ request, onClose }: PermissionDialogProps): ReactElement {
  const { t } = useTranslation(['background', 'common']);
  const { device } = useServices().platform;
  const { backgroundIntervalMin } = useSettings();
  const topic = request ? 'explanation' : 'denied';

  function openSystemSettings(): void {
    onClose();
    device.openSystemSettings();
  }

  return (
    <ConfirmDialog
      title={t(`${topic}.title`)}
      message={t(`${topic}.message`, { minutes: backgroundIntervalMin })}
      confirmLabel={request ? t('explanation.confirm') : t('common:actions.openSystemSettings')}
      cancelLabel={request ? t('common:actions.cancel') : t('common:actions.close')}
      isBusy={request?.isPending}
      onConfirm={request?.onConfirm ?? openSystemSettings}
      onCancel={onClose}
    >
      <AppText variant="label">{t(`${topic}.instruction.${SYSTEM_NAME}`)}</AppText>
    </ConfirmDialog>
  );
}
