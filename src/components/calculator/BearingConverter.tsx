import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { convertBearing, type NorthReference } from '../../geomagnetism/convertBearing';
import { useCalculationText } from '../../hooks/useCalculationText';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { Calculation } from '../../types/calculation';
import { normalizeBearing } from '../../utils/angles';
import { roundTo } from '../../utils/numbers';
import { parseBearing } from '../../utils/parseBearing';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { TextField } from '../ui/TextField';
import { FieldGrid } from './FieldGrid';

const MIN_FIELD_WIDTH = 90;
const FRACTION_DIGITS = 1;

export interface TypedBearing {
  reference: NorthReference;
  text: string;
}

interface BearingConverterProps {
  calculation: Calculation;
  typedBearing: TypedBearing;
  onChange: (typedBearing: TypedBearing) => void;
}

/** Typing in either field fills the other. */
export function BearingConverter({
  calculation,
  typedBearing,
  onChange,
}: BearingConverterProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { tw } = useTheme();
  const { formatNumber } = useFormatter();
  const { declinationOffset } = useCalculationText(calculation);
  const bearing = parseBearing(typedBearing.text);

  function formatConvertedBearing(): string {
    if (!bearing.isValid) return '';
    const { decl } = calculation.fieldElements;
    const degrees = convertBearing(bearing.degrees, typedBearing.reference, decl);
    // Rounding can turn 359.96 into 360.
    return formatNumber(normalizeBearing(roundTo(degrees, FRACTION_DIGITS)), FRACTION_DIGITS);
  }

  function getErrorMessage(): string | undefined {
    if (bearing.isValid || bearing.errorCode === 'empty') return undefined;
    if (bearing.errorCode === 'outOfRange') return t('errors.bearing.outOfRange');
    return t(`errors.angle.${bearing.errorCode}`);
  }

  function renderField(reference: NorthReference): ReactElement {
    const isTyped = reference === typedBearing.reference;
    return (
      <TextField
        label={t(`converter.${reference}`)}
        accessibilityLabel={t(`bearingLabels.${reference}`)}
        value={isTyped ? typedBearing.text : formatConvertedBearing()}
        errorMessage={isTyped ? getErrorMessage() : undefined}
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={(text) => onChange({ reference, text })}
        accessory={
          <AppText aria-hidden variant="heading" color="secondary" style={tw`pl-1 pr-3`}>
            °
          </AppText>
        }
      />
    );
  }

  return (
    <Card style={tw`gap-3`}>
      <View>
        <AppText role="heading" variant="heading">
          {t('converter.title')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {declinationOffset}
        </AppText>
      </View>
      <FieldGrid minFieldWidth={MIN_FIELD_WIDTH}>
        {renderField('true')}
        {renderField('magnetic')}
      </FieldGrid>
    </Card>
  );
}
