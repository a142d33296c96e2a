import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Calculator } from '../../hooks/useCalculator';
import type { FieldRefs } from '../../hooks/useCalculatorScroll';
import { useInputErrorMessages } from '../../hooks/useInputErrorMessages';
import { useYearRange } from '../../hooks/useYearRange';
import {
  getFieldSign,
  setFieldText,
  toggleFieldSign,
  type FieldName,
  type SignedFieldName,
} from '../../services/calculator/calculatorForm';
import { TextField } from '../ui/TextField';
import { DatePickerButton } from './DatePickerButton';
import { FieldGrid } from './FieldGrid';
import { SignToggle } from './SignToggle';

/** Fits a whole date beside its button. */
const MIN_FIELD_WIDTH = 150;

/** iOS's decimal pad lacks the space before minutes, the hyphen of a date and the letters of `ft`. */
const PUNCTUATION_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type FieldProps = ComponentProps<typeof TextField>;

interface InputFieldsProps {
  calculator: Calculator;
  fieldRefs: FieldRefs;
}

export function InputFields({ calculator, fieldRefs }: InputFieldsProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { form, errors, setForm, submitForm } = calculator;
  const errorMessages = useInputErrorMessages(errors);
  const yearRange = useYearRange([form.edition]);

  function setText(name: FieldName, text: string): void {
    setForm((latest) => setFieldText(latest, name, text));
  }

  function getFieldProps(name: FieldName): FieldProps {
    return {
      ref: fieldRefs[name],
      label: t(`fields.${name}`),
      accessibilityLabel: t(`fields.${name}`),
      errorMessage: errorMessages[name],
      keyboardType: PUNCTUATION_KEYBOARD,
      autoComplete: 'off',
      autoCorrect: false,
      selectTextOnFocus: true,
      onChangeText: (text) => setText(name, text),
    };
  }

  function getSignedFieldProps(name: SignedFieldName, nextName: FieldName): FieldProps {
    return {
      ...getFieldProps(name),
      value: form[name].text,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => fieldRefs[nextName].current?.focus(),
      accessory: (
        <SignToggle
          fieldName={name}
          sign={getFieldSign(form, name)}
          onPress={() => setForm((latest) => toggleFieldSign(latest, name))}
        />
      ),
    };
  }

  return (
    <FieldGrid minFieldWidth={MIN_FIELD_WIDTH}>
      <TextField {...getSignedFieldProps('latitude', 'longitude')} />
      <TextField {...getSignedFieldProps('longitude', 'altitude')} />
      <TextField
        {...getSignedFieldProps('altitude', 'date')}
        label={t('fields.altitudeWithUnit')}
      />
      <TextField
        {...getFieldProps('date')}
        label={t('fields.dateWithRange', { yearRange })}
        value={form.date}
        placeholder={t('fields.datePlaceholder')}
        returnKeyType="go"
        onSubmitEditing={() => submitForm(form)}
        accessory={
          <DatePickerButton
            dateText={form.date}
            edition={form.edition}
            onSelect={(date) => setText('date', date)}
          />
        }
      />
    </FieldGrid>
  );
}
