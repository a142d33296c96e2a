import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EDITION_NAMES } from '../../geomagnetism/editions';
import type { Calculator } from '../../hooks/useCalculator';
import type { FieldRefs } from '../../hooks/useCalculatorScroll';
import { useLocateMe } from '../../hooks/useLocateMe';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { fillCurrentDate } from '../../services/calculator/calculatorForm';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { EditionHint } from './EditionHint';
import { FieldGrid } from './FieldGrid';
import { InputFields } from './InputFields';
import { LocateFailureBanner } from './LocateFailureBanner';

const MIN_BUTTON_WIDTH = 135;
const EDITION_OPTIONS = EDITION_NAMES.map((edition) => ({ value: edition, label: edition }));

interface InputCardProps {
  calculator: Calculator;
  fieldRefs: FieldRefs;
  computeButton: ReactNode;
}

export function InputCard({ calculator, fieldRefs, computeButton }: InputCardProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { tw } = useTheme();
  const { clock } = useServices().platform;
  const { form, errors, setForm, submitForm } = calculator;
  const { locateState, locate } = useLocateMe(form, setForm);

  return (
    <Card style={tw`gap-3`}>
      <SegmentedControl
        label={t('edition')}
        options={EDITION_OPTIONS}
        value={form.edition}
        onChange={(edition) => setForm({ ...form, edition })}
      />
      <InputFields calculator={calculator} fieldRefs={fieldRefs} />
      {errors.date === 'outsideEdition' && (
        <EditionHint form={form} onSelectEdition={(edition) => submitForm({ ...form, edition })} />
      )}
      <LocateFailureBanner state={locateState} />
      <FieldGrid minFieldWidth={MIN_BUTTON_WIDTH}>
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
      </FieldGrid>
      {computeButton}
    </Card>
  );
}
