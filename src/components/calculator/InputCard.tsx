import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EDITION_NAMES } from '../../geomagnetism/editions';
import type { Calculator } from '../../hooks/useCalculator';
import type { FieldRefs } from '../../hooks/useCalculatorScroll';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { EditionHint } from './EditionHint';
import { FormShortcuts } from './FormShortcuts';
import { InputFields } from './InputFields';

const EDITION_OPTIONS = EDITION_NAMES.map((edition) => ({ value: edition, label: edition }));

interface InputCardProps {
  calculator: Calculator;
  fieldRefs: FieldRefs;
  /** Puts the shortcuts above the fields, so that Locate me and the position are in view together. */
  isWindowShort: boolean;
  computeButton: ReactNode;
}

export function InputCard({
  calculator,
  fieldRefs,
  isWindowShort,
  computeButton,
}: InputCardProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { tw } = useTheme();
  const { form, errors, setForm, submitForm } = calculator;
  const shortcuts = <FormShortcuts calculator={calculator} />;

  return (
    <Card style={tw`gap-3`}>
      <SegmentedControl
        label={t('edition')}
        options={EDITION_OPTIONS}
        value={form.edition}
        onChange={(edition) => setForm({ ...form, edition })}
      />
      {isWindowShort && shortcuts}
      <InputFields calculator={calculator} fieldRefs={fieldRefs} />
      {errors.date === 'outsideEdition' && (
        <EditionHint form={form} onSelectEdition={(edition) => submitForm({ ...form, edition })} />
      )}
      {!isWindowShort && shortcuts}
      {computeButton}
    </Card>
  );
}
