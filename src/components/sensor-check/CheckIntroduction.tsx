import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { CHECK_DURATION_MS, RESTING_DURATION_MS } from '../../services/sensor-check/sensorCheck';
import { FigureEightIllustration } from '../compass/FigureEightIllustration';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function CheckIntroduction(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('sensorCheck');
  return (
    <>
      <View style={tw`grow items-center justify-center gap-2 py-2`}>
        <FigureEightIllustration width={180} />
        <AppText role="heading" variant="subtitle" style={tw`mt-2 text-center`}>
          {t('introduction.title')}
        </AppText>
        <AppText color="secondary" style={tw`max-w-80 text-center`}>
          {t('introduction.description', { seconds: CHECK_DURATION_MS / 1000 })}
        </AppText>
      </View>
      <Card style={tw`gap-4`}>
        <ListRow
          icon="walk-outline"
          title={t('introduction.prepare.title')}
          description={t('introduction.prepare.description')}
        />
        <ListRow
          icon="hand-left-outline"
          title={t('resting.title')}
          description={t('introduction.resting', { seconds: RESTING_DURATION_MS / 1000 })}
        />
        <ListRow
          icon="sync-outline"
          title={t('turning.title')}
          description={t('introduction.turning', {
            seconds: (CHECK_DURATION_MS - RESTING_DURATION_MS) / 1000,
          })}
        />
      </Card>
    </>
  );
}
