import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, useWindowDimensions, View } from 'react-native';

import { useCompassValue } from '../../hooks/useCompass';
import { useDialAngle } from '../../hooks/useDialAngle';
import { useTheme } from '../../hooks/useTheme';
import { clamp } from '../../utils/numbers';
import { DialFace } from './DialFace';
import { DialLabels } from './DialLabels';
import { LevelBubble } from './LevelBubble';

const MIN_SIZE = 236;
const MAX_SIZE = 440;
const SCREEN_PADDING = 16;
/** Leaves room for the heading above the dial and the accuracy below it. */
const WINDOW_HEIGHT_FRACTION = 0.39;
/** The space around the ring for the numbers and the north marks. */
const RING_MARGIN = 30;
const LEVEL_RADIUS_FRACTION = 0.37;

export function CompassDial(): ReactElement {
  const { t } = useTranslation('compass');
  const { tw } = useTheme();
  const { width, height } = useWindowDimensions();
  const declination = useCompassValue('declination');
  const isSensorSilent = useCompassValue('isSensorSilent');
  const angle = useDialAngle();

  const availableSize = Math.min(width - 2 * SCREEN_PADDING, height * WINDOW_HEIGHT_FRACTION);
  const size = Math.round(clamp(availableSize, MIN_SIZE, MAX_SIZE));
  const radius = size / 2 - RING_MARGIN;
  const rotation = angle.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '-360deg'] });
  const counterRotation = angle.interpolate({
    inputRange: [0, 360],
    outputRange: ['0deg', '360deg'],
  });

  return (
    <View
      style={[
        // The corners of the turning square would otherwise extend the scrollable area.
        tw.style('items-center justify-center overflow-hidden', isSensorSilent && 'opacity-40'),
        { height: size },
      ]}
    >
      <Animated.View
        accessible
        role="img"
        aria-label={t(declination === null ? 'dial.magneticSummary' : 'dial.trueSummary')}
        style={[tw`items-center justify-center`, { transform: [{ rotate: rotation }] }]}
      >
        <DialFace size={size} radius={radius} declination={declination} />
        <DialLabels radius={radius} declination={declination} counterRotation={counterRotation} />
      </Animated.View>
      {/* The lubber line: the direction in which the phone points. */}
      <View style={[tw`absolute h-8 w-1 rounded-full bg-primary`, { top: RING_MARGIN - 7 }]} />
      <View style={tw`absolute`}>
        <LevelBubble radius={Math.round(radius * LEVEL_RADIUS_FRACTION)} />
      </View>
    </View>
  );
}
