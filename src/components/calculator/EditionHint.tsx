import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EDITION_NAMES, findEditionForDate } from '../../geomagnetism/editions';
import { useYearRange } from '../../hooks/useYearRange';
import type { CalculatorForm } from '../../services/calculator/calculatorForm';
import type { ModelEdition } from '../../types/geomagnetism';
import { parseCalendarDate } from '../../utils/parseCalendarDate';
import { Banner } from '../ui/Banner';

interface EditionHintProps {
  form: CalculatorForm;
  onSelectEdition: (edition: ModelEdition) => void;
}

/** For a date outside the selected edition: offers the edition that covers it, if one does. */
export function EditionHint({ form, onSelectEdition }: EditionHintProps): ReactElement {
  const { t } = useTranslation('calculator');
  const typedDate = parseCalendarDate(form.date);
  const coveringEdition = typedDate.isValid ? findEditionForDate(typedDate.date) : null;
  const yearRange = useYearRange(coveringEdition ? [form.edition] : EDITION_NAMES);

  if (!coveringEdition) {
    return (
      <Banner
        tone="secondary"
        icon="information-circle-outline"
        message={t('editionHint.noEdition', { yearRange })}
      />
    );
  }
  return (
    <Banner
      tone="primary"
      icon="swap-horizontal"
      message={t('editionHint.otherEdition', { edition: form.edition, yearRange, coveringEdition })}
      actions={[
        {
          label: t('editionHint.action', { edition: coveringEdition }),
          onPress: () => onSelectEdition(coveringEdition),
        },
      ]}
    />
  );
}
