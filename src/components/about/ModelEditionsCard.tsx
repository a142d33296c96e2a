import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EDITION_NAMES, getEditionForTime } from '../../geomagnetism/editions';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useYearRange } from '../../hooks/useYearRange';
import type { ModelEdition } from '../../types/geomagnetism';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

export function ModelEditionsCard(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('about');
  const currentEdition = getEditionForTime(useServices().platform.clock.getTimeMs());
  return (
    <Card style={tw`gap-3`}>
      {EDITION_NAMES.map((edition) => (
        <EditionRow key={edition} edition={edition} isCurrent={edition === currentEdition} />
      ))}
      <Divider />
      <AppText variant="caption" color="secondary">
        {t('models.credit')}
      </AppText>
    </Card>
  );
}

interface EditionRowProps {
  edition: ModelEdition;
  isCurrent: boolean;
}

function EditionRow({ edition, isCurrent }: EditionRowProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('about');
  const yearRange = useYearRange([edition]);
  return (
    <View accessible style={tw`flex-row flex-wrap items-center gap-x-3`}>
      <AppText variant="heading" isNumeric>
        {edition}
      </AppText>
      <AppText variant="caption" color="secondary" isNumeric style={tw`grow`}>
        {yearRange}
      </AppText>
      {isCurrent && <Badge tone="success" label={t('models.inUse')} />}
    </View>
  );
}
