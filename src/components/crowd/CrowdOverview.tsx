import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CrowdPoints } from '../../hooks/useCrowdPoints';
import { ListRow } from '../ui/ListRow';

const ICONS = {
  overview: 'earth',
  pending: 'earth',
  empty: 'search',
  emptyCache: 'cloud-offline',
} as const;

function getOverviewKind({ points, hasSettled, status }: CrowdPoints): keyof typeof ICONS {
  if (points.length > 0) return 'overview';
  if (!hasSettled) return 'pending';
  return status === 'unavailable' ? 'emptyCache' : 'empty';
}

/** What the map shows while no dot is selected. */
export function CrowdOverview({ crowd }: { crowd: CrowdPoints }): ReactElement {
  const { t } = useTranslation('crowd');
  const kind = getOverviewKind(crowd);
  return (
    <ListRow
      icon={ICONS[kind]}
      title={t(`${kind}.title`, { count: crowd.points.length })}
      description={t(`${kind}.description`)}
    />
  );
}
