import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '../../constants/fonts';
import { getCompassPoint } from '../../geomagnetism/heading';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../types/theme';
import { normalizeSignedAngle } from '../../utils/angles';
import { getDialPoint } from './dialGeometry';
import { NORTH_COLORS } from './NorthMark';

const CARDINAL_BEARINGS = [0, 90, 180, 270];
const NUMBERED_BEARINGS = [30, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330];

/** A number closer than this to the mark of magnetic north would overlap it. */
const MIN_MARK_DISTANCE_DEG = 9;

const LABEL_SIZE = 32;
/** Half the height of Inter's capitals and digits, in em. */
const BASELINE_OFFSET_EM = 0.36;

type Rotation = Animated.AnimatedInterpolation<string>;

interface DialLabelsProps {
  radius: number;
  declination: number | null;
  /** The opposite of the dial's rotation, which keeps each label upright. */
  counterRotation: Rotation;
}

export function DialLabels({
  radius,
  declination,
  counterRotation,
}: DialLabelsProps): ReactElement {
  const { t } = useTranslation('compass');
  const { formatNumber } = useFormatter();
  const northColor = declination === null ? NORTH_COLORS.magnetic : NORTH_COLORS.true;
  const cardinalFontSize = Math.round(8 + radius / 10);
  const visibleBearings = NUMBERED_BEARINGS.filter(
    (bearing) =>
      Math.abs(normalizeSignedAngle(bearing - (declination ?? 0))) >= MIN_MARK_DISTANCE_DEG,
  );

  return (
    <>
      {CARDINAL_BEARINGS.map((bearing) => (
        <DialLabel
          key={bearing}
          text={t(`points.${getCompassPoint(bearing)}`)}
          center={getDialPoint(bearing, radius - 21 - cardinalFontSize)}
          font={{ fontFamily: FONT_FAMILIES.bold, fontSize: cardinalFontSize }}
          color={bearing === 0 ? northColor : 'text'}
          rotation={counterRotation}
        />
      ))}
      {visibleBearings.map((bearing) => (
        <DialLabel
          key={bearing}
          text={formatNumber(bearing)}
          center={getDialPoint(bearing, radius + 18)}
          font={{ fontFamily: FONT_FAMILIES.regular, fontSize: 12 }}
          color="secondary"
          rotation={counterRotation}
        />
      ))}
    </>
  );
}

interface DialLabelProps {
  text: string;
  center: { x: number; y: number };
  font: { fontFamily: string; fontSize: number };
  color: ColorToken;
  rotation: Rotation;
}

/** SVG text, because the dial does not grow with the system's text size. */
function DialLabel({ text, center, font, color, rotation }: DialLabelProps): ReactElement {
  const { tw, colors } = useTheme();
  const transform = [{ translateX: center.x }, { translateY: center.y }, { rotate: rotation }];
  return (
    <Animated.View style={[tw`absolute`, { transform }]}>
      <Svg width={LABEL_SIZE} height={LABEL_SIZE}>
        <SvgText
          x={LABEL_SIZE / 2}
          y={LABEL_SIZE / 2 + BASELINE_OFFSET_EM * font.fontSize}
          textAnchor="middle"
          fill={colors[color]}
          {...font}
        >
          {text}
        </SvgText>
      </Svg>
    </Animated.View>
  );
}
