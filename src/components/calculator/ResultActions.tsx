import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFailedToast } from '../../hooks/useSaveFailedToast';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { createCalculationTable } from '../../services/calculator/calculationTable';
import type { Calculation } from '../../types/calculation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

export function ResultActions({ calculation }: { calculation: Calculation }): ReactElement {
  const { t } = useTranslation(['calculator', 'exports']);
  const { calculations, exporter } = useServices();
  const showToast = useToast();
  const showSaveFailedToast = useSaveFailedToast();
  const [isExporting, setIsExporting] = useState(false);
  const savedCalculations = useAtomValue(calculations.calculationsAtom);
  const isSaved = savedCalculations.some(({ id }) => id === calculation.id);

  function saveCalculation(): void {
    calculations
      .saveCalculation(calculation)
      .then(() => showToast({ tone: 'success', message: t('saved') }), showSaveFailedToast);
  }

  function exportCalculation(): void {
    const { fileBaseName, header, rows } = createCalculationTable(calculation);
    setIsExporting(true);
    exporter
      .exportTable(fileBaseName, header, rows)
      .catch(() => showToast({ tone: 'danger', message: t('exports:failed') }))
      .finally(() => setIsExporting(false));
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'saved' : 'save')}
        isDisabled={isSaved}
        onPress={saveCalculation}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('export')}
        isBusy={isExporting}
        onPress={exportCalculation}
      />
    </ButtonRow>
  );
}
