import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCalculationText } from '../../hooks/useCalculationText';
import { useElementText } from '../../hooks/useElementText';
import { useTheme } from '../../hooks/useTheme';
import type { Calculation } from '../../types/calculation';
import { createBoundsAround } from '../../utils/geo';
import { FieldMap } from '../map/FieldMap';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Quantity } from '../ui/Quantity';
import { CompassRose } from './CompassRose';

const MAP_RADIUS_M = 5000;
const ROSE_SIZE = 128;

export function DeclinationCard({ calculation }: { calculation: Calculation }): ReactElement {
  const { t } = useTranslation('calculator');
  const { tw } = useTheme();
  const text = useCalculationText(calculation);
  const { name, uncertaintyAndChange } = useElementText(calculation, 'decl');
  const cameraBounds = useMemo(() => createBoundsAround(calculation, MAP_RADIUS_M), [calculation]);

  return (
    <Card style={tw`overflow-hidden p-0`}>
      <View style={tw`flex-row flex-wrap`}>
        <View accessible style={tw`max-w-full justify-center gap-1 p-4`}>
          <AppText variant="caption" color="secondary">
            {name}
          </AppText>
          <Quantity
            variant="headline"
            unitVariant="heading"
            value={text.declination}
            unit={text.declinationSide}
          />
          <AppText variant="caption" color="secondary" isNumeric>
            {uncertaintyAndChange}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('editionAndDate', { edition: calculation.edition, date: text.date })}
          </AppText>
        </View>
        <FieldMap
          isCompact
          summary={t('mapSummary', { ...text })}
          cameraBounds={cameraBounds}
          style={[tw`min-h-36 grow`, { minWidth: ROSE_SIZE }]}
        >
          <View pointerEvents="none" style={tw`absolute inset-0 items-center justify-center`}>
            <CompassRose declination={calculation.fieldElements.decl} size={ROSE_SIZE} />
          </View>
        </FieldMap>
      </View>
      <Divider />
      <AppText variant="mono" color="secondary" style={tw`px-4 py-2.5`}>
        {t('positionAndAltitude', { ...text })}
      </AppText>
    </Card>
  );
}
