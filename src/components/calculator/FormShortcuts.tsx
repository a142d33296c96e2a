import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Calculator } from '../../hooks/useCalculator';
import { useLocateMe } from '../../hooks/useLocateMe';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { fillCurrentDate } from '../../services/calculator/calculatorForm';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { LocateFailureBanner } from './LocateFailureBanner';

/** The buttons that fill the form: Locate me and Today. */
export function FormShortcuts({ calculator }: { calculator: Calculator }): ReactElement {
  const { t } = useTranslation('calculator');
  const { tw } = useTheme();
  const { clock } = useServices().platform;
  const { form, setForm } = calculator;
  const { locateState, locate } = useLocateMe(form, setForm);

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="locate"
          label={t('locateMe')}
          isBusy={locateState.status === 'locating'}
          onPress={locate}
          style={tw`min-h-11`}
        />
        <Button
          variant="secondary"
          icon="today-outline"
          label={t('today')}
          onPress={() => setForm(fillCurrentDate(form, clock.getTimeMs()))}
          style={tw`min-h-11`}
        />
      </ButtonRow>
      <LocateFailureBanner state={locateState} />
    </>
  );
}
