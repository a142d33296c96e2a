import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const TERMS = [
  { key: 'f', tone: 'primary' },
  { key: 'z', tone: 'seriesZ' },
  { key: 'h', tone: 'seriesH' },
  { key: 'kp', tone: 'warning' },
] as const;

export function GlossaryCard(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('about');
  return (
    <Card style={tw`gap-4`}>
      {TERMS.map(({ key, tone }) => (
        <View key={key} accessible style={tw`flex-row items-center gap-2.5`}>
          <View
            style={tw`min-h-11 min-w-11 items-center justify-center rounded-full bg-${tone}Tint`}
          >
            <AppText variant="heading" color={tone}>
              {t(`terms.${key}.symbol`)}
            </AppText>
          </View>
          <View style={tw`flex-1`}>
            <AppText variant="heading">{t(`terms.${key}.name`)}</AppText>
            <AppText variant="caption" color="secondary">
              {t(`terms.${key}.description`)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}
