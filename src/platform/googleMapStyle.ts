import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '../types/theme';

/**
 * Paints every feature from the theme's tokens. The muted map leaves color to the data, and in the
 * Night theme nothing but red remains.
 */
export function createGoogleMapStyle({ colors }: Theme): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.surface }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.secondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.surface }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.switchTrack }],
    },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.border }],
    },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.primaryTint }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.border }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.seriesZTint }] },
  ];
}
