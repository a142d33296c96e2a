import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignedFieldName } from '../../services/calculator/calculatorForm';
import type { Sign } from '../../types/parsing';
import { AppText } from '../ui/AppText';
import { FieldButton } from './FieldButton';

interface SignToggleProps {
  fieldName: SignedFieldName;
  sign: Sign;
  onPress: () => void;
}

/** Makes negative values reachable on keypads without a minus key. */
export function SignToggle({ fieldName, sign, onPress }: SignToggleProps): ReactElement {
  const { t } = useTranslation(['calculator', 'common']);
  const symbols = {
    latitude: { positive: t('common:hemisphere.north'), negative: t('common:hemisphere.south') },
    longitude: { positive: t('common:hemisphere.east'), negative: t('common:hemisphere.west') },
    altitude: { positive: '+', negative: '−' },
  };
  const signName = sign === 1 ? 'positive' : 'negative';
  return (
    <FieldButton label={t(`toggles.${fieldName}.${signName}`)} onPress={onPress}>
      <AppText variant="heading" color="primary">
        {symbols[fieldName][signName]}
      </AppText>
    </FieldButton>
  );
}
