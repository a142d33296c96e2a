import { useTranslation } from 'react-i18next';

import { EDITIONS } from '../geomagnetism/editions';
import type { ModelEdition } from '../types/geomagnetism';

/** `2014–2019`: the years that consecutive editions cover together. */
export function useYearRange(editions: ModelEdition[]): string {
  const { t } = useTranslation();
  return t('yearRange', {
    firstYear: EDITIONS[editions[0]].firstDate.slice(0, 4),
    lastYear: EDITIONS[editions[editions.length - 1]].lastDate.slice(0, 4),
  });
}
