import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { AccessProblem } from '../../services/position/locationStatus';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface NoPositionDialogProps {
  accessProblem: AccessProblem;
  onConfirm: () => void;
  onCancel: () => void;
}

export function NoPositionDialog({
  accessProblem,
  onConfirm,
  onCancel,
}: NoPositionDialogProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['record', 'common']);
  const { device } = useServices().platform;

  function openSystemSettings(): void {
    onCancel();
    device.openSystemSettings();
  }

  return (
    <ConfirmDialog
      title={t('noPosition.title')}
      message={t(`noPosition.${accessProblem === 'permissionNeeded' ? 'denied' : accessProblem}`)}
      confirmLabel={t('noPosition.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {accessProblem !== 'servicesOff' && (
        <Button
          variant="plain"
          icon="open-outline"
          label={t('common:actions.openSystemSettings')}
          onPress={openSystemSettings}
          style={tw`-my-2 max-w-full self-start`}
        />
      )}
    </ConfirmDialog>
  );
}
