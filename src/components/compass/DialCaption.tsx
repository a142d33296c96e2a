import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { isAccuracyLow } from '../../geomagnetism/compassAccuracy';
import type { NorthReference } from '../../geomagnetism/convertBearing';
import { useCompassValue } from '../../hooks/useCompass';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { NorthMark } from './NorthMark';

const HINT_BADGES = {
  faceDown: { tone: 'warning', icon: 'phone-portrait-outline' },
  unreliable: { tone: 'warning', icon: 'warning-outline' },
  upright: { tone: 'primary', icon: 'camera-outline' },
} as const;

function useDialHint(): keyof typeof HINT_BADGES | null {
  const posture = useCompassValue('posture');
  const accuracy = useCompassValue('accuracy');
  const isDeclinationUnreliable = useCompassValue('isDeclinationUnreliable');
  if (posture === 'faceDown') return 'faceDown';
  // On a small screen, the notices that give the cause are out of view.
  if (isAccuracyLow(accuracy) || isDeclinationUnreliable) return 'unreliable';
  return posture === 'upright' ? 'upright' : null;
}

/** The legend of the north marks, or a hint about the heading. */
export function DialCaption(): ReactElement {
  const { t } = useTranslation('compass');
  const { tw } = useTheme();
  const hint = useDialHint();
  const hasTrueNorth = useCompassValue('declination') !== null;

  return (
    <View style={tw`min-h-7 flex-row flex-wrap content-center items-center justify-center gap-x-4`}>
      {hint ? (
        <Badge label={t(`hints.${hint}`)} {...HINT_BADGES[hint]} />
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
