import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLiveReadings } from '../../hooks/useLiveReadings';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { SeriesLabel } from '../ui/SeriesLabel';
import { LiveValue } from './LiveValue';
import { LocationCard } from './LocationCard';
import { ExpiredModelBanner, SilentSensorBanner } from './MeasurementBanners';
import { RecordingNoticeBanner } from './RecordingNoticeBanner';
import { TotalFieldCard } from './TotalFieldCard';

const COMPONENT_CARDS = [
  { element: 'z', color: 'seriesZ' },
  { element: 'h', color: 'seriesH' },
] as const;

/** Subscribes to no live value itself, so only the leaves that show one re-render. */
export function RecordDashboard(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('record');
  useLiveReadings();

  return (
    <>
      <RecordingNoticeBanner />
      <SilentSensorBanner />
      <ExpiredModelBanner />
      <TotalFieldCard />
      <View style={tw`flex-row gap-3`}>
        {COMPONENT_CARDS.map(({ element, color }) => (
          <Card key={element} style={tw`flex-1 justify-between gap-1 pr-2`}>
            <SeriesLabel label={t(`elements.${element}`)} color={color} />
            <LiveValue element={element} variant="value" unitVariant="small" />
          </Card>
        ))}
      </View>
      <LocationCard />
    </>
  );
}
