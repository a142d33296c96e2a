import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { NorthReference } from '../../geomagnetism/convertBearing';
import { useCompassValue } from '../../hooks/useCompass';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { NorthMark } from './NorthMark';

const POSTURE_HINTS = {
  upright: { tone: 'primary', icon: 'camera-outline' },
  faceDown: { tone: 'warning', icon: 'phone-portrait-outline' },
} as const;

/** The legend of the north marks, or a hint while the phone is not held face up. */
export function DialCaption(): ReactElement {
  const { t } = useTranslation('compass');
  const { tw } = useTheme();
  const posture = useCompassValue('posture');
  const hasTrueNorth = useCompassValue('declination') !== null;

  return (
    <View style={tw`min-h-7 flex-row flex-wrap content-center items-center justify-center gap-x-4`}>
      {posture === 'upright' || posture === 'faceDown' ? (
        <Badge label={t(`posture.${posture}`)} {...POSTURE_HINTS[posture]} />
      ) : (
        <>
          {hasTrueNorth && <LegendItem reference="true" />}
          <LegendItem reference="magnetic" />
        </>
      )}
    </View>
  );
}

function LegendItem({ reference }: { reference: NorthReference }): ReactElement {
  const { t } = useTranslation('compass');
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      <Svg width={12} height={11} viewBox="-7 -12 14 12" aria-hidden>
        <NorthMark reference={reference} />
      </Svg>
      <AppText variant="caption" color="secondary">
        {t(`north.${reference}`)}
      </AppText>
    </View>
  );
}
