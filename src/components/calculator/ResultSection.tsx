import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertDateToDecimalYear } from '../../geomagnetism/decimalYear';
import { EDITIONS, isDeclinationUnreliable, MIN_RELIABLE_H_NT } from '../../geomagnetism/editions';
import type { Calculation } from '../../types/calculation';
import { Banner } from '../ui/Banner';
import { BearingConverter, type TypedBearing } from './BearingConverter';
import { DeclinationCard } from './DeclinationCard';
import { ElementTable } from './ElementTable';
import { ResultActions } from './ResultActions';
import { ResultPlaceholder } from './ResultPlaceholder';

interface ResultSectionProps {
  calculation: Calculation | null;
  isStale: boolean;
}

export function ResultSection({ calculation, isStale }: ResultSectionProps): ReactElement {
  const { t } = useTranslation('calculator');
  // Kept here, so that a typed bearing survives an edit of the inputs.
  const [typedBearing, setTypedBearing] = useState<TypedBearing>({ reference: 'true', text: '' });
  if (!calculation) return <ResultPlaceholder isStale={isStale} />;

  const { epoch } = EDITIONS[calculation.edition];
  return (
    <>
      <DeclinationCard calculation={calculation} />
      {isDeclinationUnreliable(calculation.fieldElements.h) && (
        <Banner
          tone="warning"
          icon="warning"
          title={t('poleWarning.title')}
          message={t('poleWarning.message', { limit: MIN_RELIABLE_H_NT })}
        />
      )}
      {convertDateToDecimalYear(calculation.date) < epoch && (
        <Banner
          tone="secondary"
          icon="information-circle-outline"
          message={t('beforeEpochNote', { epochYear: epoch })}
        />
      )}
      <ElementTable field={calculation} />
      <ResultActions calculation={calculation} />
      <BearingConverter
        calculation={calculation}
        typedBearing={typedBearing}
        onChange={setTypedBearing}
      />
    </>
  );
}
