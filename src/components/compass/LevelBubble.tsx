import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type ViewStyle } from 'react-native';

import { MAX_LEVEL_TILT_DEG } from '../../geomagnetism/level';
import { useCompassValue } from '../../hooks/useCompass';
import { useEasedValue } from '../../hooks/useEasedValue';
import { useTheme } from '../../hooks/useTheme';
import { toDegrees } from '../../utils/angles';
import { Icon } from '../ui/Icon';
import { getDialPoint } from './dialGeometry';

const BUBBLE_RADIUS_FRACTION = 0.25;
/** The tilt at which the bubble reaches the rim. */
const FULL_SCALE_TILT_DEG = 12;

function createCircleStyle(radius: number): ViewStyle {
  return { position: 'absolute', width: 2 * radius, height: 2 * radius, borderRadius: radius };
}

/** A spirit level. The bubble is wholly inside the inner ring exactly when the phone is level. */
export function LevelBubble({ radius }: { radius: number }): ReactElement {
  const { t } = useTranslation('compass');
  const { tw } = useTheme();
  const isLevel = useCompassValue('isLevel');
  const posture = useCompassValue('posture');
  // Face down, no edge is highest, and the bubble would wander through the center.
  const isBubbleVisible = posture !== null && posture !== 'faceDown';
  const bubbleRadius = radius * BUBBLE_RADIUS_FRACTION;
  const pointsPerDegree = (radius - bubbleRadius - 1) / FULL_SCALE_TILT_DEG;

  return (
    <View
      accessible
      role="img"
      aria-label={t(isLevel ? 'level.level' : 'level.notLevel')}
      style={[
        tw`items-center justify-center rounded-full border border-border bg-background`,
        { width: 2 * radius, height: 2 * radius },
      ]}
    >
      <View style={tw`absolute h-px w-full bg-border`} />
      <View style={tw`absolute h-full w-px bg-border`} />
      <View
        style={[
          tw`border-[1.5px] border-${isLevel ? 'success' : 'secondary'}`,
          createCircleStyle(bubbleRadius + MAX_LEVEL_TILT_DEG * pointsPerDegree + 1.5),
        ]}
      />
      {isBubbleVisible && (
        <Bubble radius={bubbleRadius} pointsPerDegree={pointsPerDegree} isLevel={isLevel} />
      )}
    </View>
  );
}

interface BubbleProps {
  radius: number;
  pointsPerDegree: number;
  isLevel: boolean;
}

function Bubble({ radius, pointsPerDegree, isLevel }: BubbleProps): ReactElement {
  const { tw } = useTheme();
  const pitch = useCompassValue('pitch');
  const roll = useCompassValue('roll');
  const tilt = useCompassValue('tilt');

  // The bubble rises toward the highest edge.
  const bearing = toDegrees(Math.atan2(-roll, pitch));
  const offset = getDialPoint(bearing, Math.min(tilt, FULL_SCALE_TILT_DEG) * pointsPerDegree);
  const translateX = useEasedValue(offset.x);
  const translateY = useEasedValue(offset.y);

  return (
    <Animated.View
      style={[
        tw`items-center justify-center ${isLevel ? 'bg-primaryFill' : 'bg-secondary opacity-60'}`,
        createCircleStyle(radius),
        { transform: [{ translateX }, { translateY }] },
      ]}
    >
      {isLevel && <Icon name="checkmark" size={Math.round(1.3 * radius)} color="onPrimaryFill" />}
    </Animated.View>
  );
}
