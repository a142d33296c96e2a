import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { SessionAnalysis } from '../../hooks/useSessionAnalysis';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Switch } from '../ui/Switch';

/** Present only while the anomaly is shown. */
export function OffsetSwitch({ analysis }: { analysis: SessionAnalysis }): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation('session');
  const { formatSignedNumber } = useFormatter();
  const { quantity, medianOffset, isOffsetRemoved, setIsOffsetRemoved } = analysis;
  if (quantity.kind !== 'anomaly' || !medianOffset) return null;

  const value = formatSignedNumber(medianOffset.valueNt);
  return (
    <View style={tw`mb-2 flex-row items-center gap-2 rounded-xl bg-background px-3 py-0.5`}>
      <View style={tw`flex-1`}>
        <AppText variant="captionStrong">{t('anomaly.removeOffset')}</AppText>
        <AppText variant="small" color="secondary" isNumeric>
          {t(medianOffset.isEstimate ? 'anomaly.estimatedOffset' : 'anomaly.offset', { value })}
        </AppText>
      </View>
      <Switch
        label={t('anomaly.removeOffset')}
        isOn={isOffsetRemoved}
        onChange={setIsOffsetRemoved}
      />
    </View>
  );
}
