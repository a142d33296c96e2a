import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isAccuracyLow } from '../../geomagnetism/compassAccuracy';
import { useCompassValue } from '../../hooks/useCompass';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { FigureEightIllustration } from './FigureEightIllustration';

function useCalibrationCause(): 'silence' | 'interference' | 'lowAccuracy' | null {
  const isSensorSilent = useCompassValue('isSensorSilent');
  const hasInterference = useCompassValue('hasInterference');
  const accuracy = useCompassValue('accuracy');
  // iOS delivers no field until it has calibrated, so the figure-8 is the remedy for silence too.
  if (isSensorSilent) return 'silence';
  if (hasInterference) return 'interference';
  return isAccuracyLow(accuracy) ? 'lowAccuracy' : null;
}

export function CalibrationPrompt(): ReactElement | null {
  const { t } = useTranslation('compass');
  const { tw } = useTheme();
  const navigation = useNavigation();
  const cause = useCalibrationCause();
  if (cause === null) return null;

  return (
    <View
      aria-live="polite"
      style={tw`flex-row items-center gap-2.5 rounded-xl bg-warningTint p-3`}
    >
      <FigureEightIllustration width={96} tone="warning" />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="captionStrong" color="warning">
          {t(`calibration.${cause}.title`)}
        </AppText>
        <AppText variant="caption" color="warning">
          {t(`calibration.${cause}.message`)}
        </AppText>
        <Touchable
          onPress={() => navigation.navigate('SensorCheck')}
          style={tw`-mb-3 -mt-2 justify-center`}
        >
          <AppText variant="captionStrong" color="warning" style={tw`underline`}>
            {t('calibration.action')}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}
