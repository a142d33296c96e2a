import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CrowdBanner } from '../src/components/crowd/CrowdBanner';
import { CrowdMapCard } from '../src/components/crowd/CrowdMapCard';
import { StackHeader } from '../src/components/navigation/StackHeader';
import { Screen } from '../src/components/ui/Screen';
import { useCrowdPoints } from '../src/hooks/useCrowdPoints';
import type { MapBounds } from '../src/types/map';

export function CrowdMapScreen(): ReactElement {
  const { t } = useTranslation('crowd');
  const [visibleBounds, setVisibleBounds] = useState<MapBounds | null>(null);
  const crowd = useCrowdPoints(visibleBounds);
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <CrowdBanner crowd={crowd} />
      <CrowdMapCard crowd={crowd} onVisibleBoundsChange={setVisibleBounds} />
    </Screen>
  );
}
