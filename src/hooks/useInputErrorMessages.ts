import { useTranslation } from 'react-i18next';

import type { FieldName } from '../services/calculator/calculatorForm';
import type { FormErrors } from '../services/calculator/validateForm';
import { ALTITUDE_RANGE_KM } from '../utils/parseAltitude';
import type { Axis } from '../utils/parseCoordinate';
import { useFormatter } from './useFormatter';

export function useInputErrorMessages(errors: FormErrors): Record<FieldName, string | undefined> {
  const { t } = useTranslation('calculator');
  const example = useFormatter().formatNumber(1.5, 1);

  function getCoordinateMessage(axis: Axis): string | undefined {
    const errorCode = errors[axis];
    if (errorCode === 'empty' || errorCode === 'outOfRange' || errorCode === 'wrongAxis') {
      return t(`errors.${axis}.${errorCode}`);
    }
    return errorCode && t(`errors.angle.${errorCode}`);
  }

  return {
    latitude: getCoordinateMessage('latitude'),
    longitude: getCoordinateMessage('longitude'),
    altitude:
      errors.altitude && t(`errors.altitude.${errors.altitude}`, { example, ...ALTITUDE_RANGE_KM }),
    date: errors.date && t(`errors.date.${errors.date}`),
  };
}
