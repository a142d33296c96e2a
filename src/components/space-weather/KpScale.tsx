import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { classifyKp, MAX_KP, type KpLevel } from '../../services/space-weather/kp';
import type { Tone } from '../../types/theme';

export const KP_TONES: Record<KpLevel, Tone> = {
  quiet: 'success',
  active: 'warning',
  storm: 'danger',
};

const SEGMENT_VALUES = Array.from({ length: MAX_KP }, (_, index) => index + 1);

/** Decorative: the card's badge gives the value. Segments up to `kp` are filled. */
export function KpScale({ kp }: { kp: number | null }): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`flex-row gap-1`}>
      {SEGMENT_VALUES.map((value) => (
        <View
          key={value}
          style={tw.style(
            'h-1.5 flex-1 rounded-full',
            kp === null ? 'bg-track' : `bg-${KP_TONES[classifyKp(value)]}`,
            kp !== null && value > kp && 'opacity-20',
          )}
        />
      ))}
    </View>
  );
}
