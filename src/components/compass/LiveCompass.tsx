import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useActiveCompass } from '../../hooks/useCompass';
import { CalibrationPrompt } from './CalibrationPrompt';
import { CompassDetailsCard } from './CompassDetailsCard';
import { CompassDial } from './CompassDial';
import { DeclinationNotices } from './DeclinationNotices';
import { DialCaption } from './DialCaption';
import { HeadingReadout } from './HeadingReadout';

/** Notices come after the dial, so that it does not move when one appears. */
export function LiveCompass(): ReactElement {
  useActiveCompass();
  return (
    <>
      <View>
        <HeadingReadout />
        <CompassDial />
        <DialCaption />
      </View>
      <CompassDetailsCard />
      <CalibrationPrompt />
      <DeclinationNotices />
    </>
  );
}
