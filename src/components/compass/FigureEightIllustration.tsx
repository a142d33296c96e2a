import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../types/theme';

// The drawing's own units, which `width` scales.
const VIEW_WIDTH = 120;
const VIEW_HEIGHT = 72;
const PHONE_WIDTH = 17;
const PHONE_HEIGHT = 28;

const STEP_COUNT = 48;
const LOOP_DURATION_MS = 3600;
/** Where the phone starts, and stays when motion is reduced: the top of the left lobe. */
const START_PHASE = 1.3 * Math.PI;

const PROGRESS_STEPS = Array.from({ length: STEP_COUNT + 1 }, (_, index) => index / STEP_COUNT);

/** A lemniscate of Gerono about the center. */
const TRACK_POINTS = PROGRESS_STEPS.map((progress) => {
  const phase = START_PHASE + 2 * Math.PI * progress;
  return { x: 46 * Math.sin(phase), y: -19 * Math.sin(2 * phase), tilt: 28 * Math.sin(phase) };
});

const TRACK_PATH = `M${TRACK_POINTS.map(({ x, y }) => `${x},${y}`).join('L')}Z`;

interface FigureEightIllustrationProps {
  width?: number;
  tone?: Tone;
}

/** A phone that moves along a figure-8. Decorative: the text beside it gives the instruction. */
export function FigureEightIllustration({
  width = VIEW_WIDTH,
  tone = 'primary',
}: FigureEightIllustrationProps): ReactElement {
  const { tw, colors } = useTheme();
  const progress = useLoopProgress();
  const scale = width / VIEW_WIDTH;
  const height = VIEW_HEIGHT * scale;

  const followTrack = (outputRange: number[] | string[]): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: PROGRESS_STEPS, outputRange });
  const phoneStyle = {
    width: PHONE_WIDTH * scale,
    height: PHONE_HEIGHT * scale,
    borderRadius: 4 * scale,
    transform: [
      { translateX: followTrack(TRACK_POINTS.map(({ x }) => x * scale)) },
      { translateY: followTrack(TRACK_POINTS.map(({ y }) => y * scale)) },
      { rotate: followTrack(TRACK_POINTS.map(({ tilt }) => `${tilt.toFixed(1)}deg`)) },
    ],
  };

  return (
    <View aria-hidden style={[tw`items-center justify-center`, { width, height }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-VIEW_WIDTH / 2} ${-VIEW_HEIGHT / 2} ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Path
          d={TRACK_PATH}
          fill="none"
          stroke={colors[tone]}
          strokeOpacity={0.6}
          strokeWidth={2}
          strokeDasharray="1 5"
          strokeLinecap="round"
        />
      </Svg>
      <Animated.View
        style={[tw`absolute items-center border-2 border-${tone} bg-surface pt-0.5`, phoneStyle]}
      >
        <View style={tw`h-0.5 w-2/5 rounded-full bg-${tone}`} />
      </Animated.View>
    </View>
  );
}

/** Runs from 0 to 1 repeatedly, or stays at 0 when motion is reduced. */
function useLoopProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: LOOP_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    animation.start();
    return () => animation.reset();
  }, [progress, isMotionReduced]);

  return progress;
}
