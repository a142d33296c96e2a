import { useState, type Dispatch, type SetStateAction } from 'react';

import { fillLocationFix, type CalculatorForm } from '../services/calculator/calculatorForm';
import type { LocateResult } from '../services/position/positionService';
import { useDecimalSeparator } from './useDecimalSeparator';
import { useServices } from './useServices';

export type LocateState = LocateResult | { status: 'idle' } | { status: 'locating' };

interface LocateRequest {
  /** The form at the start of the request. */
  form: CalculatorForm;
  state: LocateState;
}

function hasSameCoordinates(a: CalculatorForm, b: CalculatorForm): boolean {
  return a.latitude === b.latitude && a.longitude === b.longitude;
}

/** A late fix never replaces typed text. Editing a coordinate cancels the request. */
export function useLocateMe(
  form: CalculatorForm,
  setForm: Dispatch<SetStateAction<CalculatorForm>>,
): { locateState: LocateState; locate: () => Promise<void> } {
  const { position } = useServices();
  const decimalSeparator = useDecimalSeparator();
  const [request, setRequest] = useState<LocateRequest | null>(null);

  async function locate(): Promise<void> {
    const pendingRequest: LocateRequest = { form, state: { status: 'locating' } };
    setRequest(pendingRequest);
    const result = await position.locate();
    setRequest((latest) => (latest === pendingRequest ? { form, state: result } : latest));
    if (result.status !== 'located') return;
    setForm((latest) => {
      if (!hasSameCoordinates(latest, form)) return latest;
      const filledForm = fillLocationFix(latest, result.fix, decimalSeparator);
      const isAltitudeEdited = latest.altitude !== form.altitude;
      return isAltitudeEdited ? { ...filledForm, altitude: latest.altitude } : filledForm;
    });
  }

  const isRelevant = request !== null && hasSameCoordinates(request.form, form);
  return { locateState: isRelevant ? request.state : { status: 'idle' }, locate };
}
