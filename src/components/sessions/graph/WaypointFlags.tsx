import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../../hooks/useTheme';
import type { NumberedWaypoint } from '../../../hooks/useWaypoints';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

export interface WaypointFlag {
  waypoint: NumberedWaypoint;
  /** 0 at the left edge of the plot, 1 at the right edge. */
  fraction: number;
}

interface WaypointFlagsProps {
  flags: WaypointFlag[];
  selectedWaypointId: string | null;
  onPress: (waypoint: NumberedWaypoint) => void;
}

/** A row of flags below the time axis, one at the time of each waypoint. */
export function WaypointFlags({
  flags,
  selectedWaypointId,
  onPress,
}: WaypointFlagsProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('session');
  return (
    <View style={tw`-mb-3 -mt-1.5 h-11`}>
      {flags.map(({ waypoint, fraction }) => {
        const isSelected = waypoint.id === selectedWaypointId;
        return (
          <Touchable
            key={waypoint.id}
            aria-label={t('markers.name', { number: waypoint.number })}
            aria-expanded={isSelected}
            onPress={() => onPress(waypoint)}
            style={[
              tw`absolute -ml-5.5 items-center justify-center`,
              { left: `${100 * fraction}%` },
            ]}
          >
            <View style={tw`rounded-full p-1 bg-${isSelected ? 'primary' : 'text'}`}>
              <Icon name="flag" size={13} color="surface" />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
