import { useCallback, useState, type Dispatch, type SetStateAction } from 'react';
import { Keyboard } from 'react-native';

import {
  createFormFromInput,
  FIELD_NAMES,
  INITIAL_FORM,
  splitTypedPair,
  type CalculatorForm,
  type FieldName,
} from '../services/calculator/calculatorForm';
import { isSameInput, validateForm, type FormErrors } from '../services/calculator/validateForm';
import type { Calculation } from '../types/calculation';
import { useDecimalSeparator } from './useDecimalSeparator';
import { useServices } from './useServices';

/** One press of Compute, or one reopened calculation. */
export interface Submission {
  form: CalculatorForm;
  firstInvalidField?: FieldName;
}

export interface Calculator {
  form: CalculatorForm;
  /** The errors of the fields that are unchanged since the last submission. */
  errors: FormErrors;
  submission: Submission | null;
  /** Null unless it was computed from the values that the form holds now. */
  calculation: Calculation | null;
  isResultStale: boolean;
  setForm: Dispatch<SetStateAction<CalculatorForm>>;
  submitForm(form: CalculatorForm): void;
  openCalculation(calculation: Calculation): void;
}

export function useCalculator(): Calculator {
  const { calculations } = useServices();
  const decimalSeparator = useDecimalSeparator();
  const [form, setForm] = useState(INITIAL_FORM);
  const [submission, setSubmission] = useState<Submission | null>(null);
  const [lastCalculation, setLastCalculation] = useState<Calculation | null>(null);

  function submitForm(typedForm: CalculatorForm): void {
    const newForm = splitTypedPair(typedForm);
    const { input, errors } = validateForm(newForm, decimalSeparator);
    Keyboard.dismiss();
    setForm(newForm);
    setSubmission({ form: newForm, firstInvalidField: FIELD_NAMES.find((name) => errors[name]) });
    // Unchanged input keeps its calculation and ID, so that it cannot be saved twice.
    if (input && !(lastCalculation && isSameInput(input, lastCalculation))) {
      setLastCalculation(calculations.createCalculation(input));
    }
  }

  const openCalculation = useCallback(
    (calculation: Calculation) => {
      const newForm = createFormFromInput(calculation, decimalSeparator);
      setForm(newForm);
      setSubmission({ form: newForm });
      setLastCalculation(calculation);
    },
    [decimalSeparator],
  );

  const { input, errors } = validateForm(form, decimalSeparator);
  const submittedFields = FIELD_NAMES.filter((name) => form[name] === submission?.form[name]);
  const isCurrent = input && lastCalculation && isSameInput(input, lastCalculation);

  return {
    form,
    errors: Object.fromEntries(submittedFields.map((name) => [name, errors[name]])),
    submission,
    calculation: isCurrent ? lastCalculation : null,
    isResultStale: lastCalculation !== null && !isCurrent,
    setForm,
    submitForm,
    openCalculation,
  };
}
