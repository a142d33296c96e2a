import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalculationText } from '../../hooks/useCalculationText';
import { useServices } from '../../hooks/useServices';
import type { Calculation } from '../../types/calculation';
import { DeletionDialog } from '../data/DeletionDialog';

interface DeleteCalculationDialogProps {
  calculation: Calculation;
  onClose: () => void;
}

export function DeleteCalculationDialog({
  calculation,
  onClose,
}: DeleteCalculationDialogProps): ReactElement {
  const { t } = useTranslation(['calculator', 'common']);
  const { calculations } = useServices();
  const { position, date } = useCalculationText(calculation);
  return (
    <DeletionDialog
      title={t('history.delete.title')}
      message={t('history.delete.message', { position, date })}
      confirmLabel={t('common:actions.delete')}
      successMessage={t('history.delete.deleted')}
      deleteData={() => calculations.deleteCalculation(calculation.id)}
      onClose={onClose}
    />
  );
}
