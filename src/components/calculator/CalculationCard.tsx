import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isDeclinationUnreliable } from '../../geomagnetism/editions';
import { useCalculationText } from '../../hooks/useCalculationText';
import { useElementText } from '../../hooks/useElementText';
import { useTheme } from '../../hooks/useTheme';
import type { Calculation } from '../../types/calculation';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Quantity } from '../ui/Quantity';
import { Touchable } from '../ui/Touchable';
import { CompassRose } from './CompassRose';

interface CalculationCardProps {
  calculation: Calculation;
  onOpen: (calculation: Calculation) => void;
  onDelete: (calculation: Calculation) => void;
}

/** A row of History. It has no label of its own, so a screen reader reads all of its text. */
export const CalculationCard = memo(function CalculationCard({
  calculation,
  onOpen,
  onDelete,
}: CalculationCardProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { tw } = useTheme();
  const text = useCalculationText(calculation);
  const totalField = useElementText(calculation, 'f');
  const { decl, h } = calculation.fieldElements;

  return (
    <Card style={tw`flex-row items-center p-0 pr-1`}>
      <Touchable
        accessibilityHint={t('history.openHint')}
        onPress={() => onOpen(calculation)}
        style={tw`flex-1 flex-row items-center gap-2 py-3 pl-2`}
      >
        <CompassRose declination={decl} size={56} />
        <View style={tw`flex-1 items-start gap-0.5`}>
          <View style={tw`w-full flex-row flex-wrap items-baseline justify-between gap-x-2`}>
            <Quantity variant="heading" value={text.declination} unit={text.declinationSide} />
            <AppText variant="caption" color="secondary" isNumeric>
              {t('history.totalField', { value: totalField.value })}
            </AppText>
          </View>
          <AppText variant="mono">{text.position}</AppText>
          <AppText variant="caption" color="secondary">
            {t('history.details', { ...text, edition: calculation.edition })}
          </AppText>
          {isDeclinationUnreliable(h) && (
            <Badge tone="warning" icon="warning" label={t('history.unreliable')} />
          )}
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={t('history.delete.action', { ...text })}
        onPress={() => onDelete(calculation)}
      />
    </Card>
  );
});
