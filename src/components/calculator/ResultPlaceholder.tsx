import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Takes the place of the result before the first computation and after an edit. */
export function ResultPlaceholder({ isStale }: { isStale: boolean }): ReactElement {
  const { t } = useTranslation('calculator');
  const state = isStale ? 'stale' : 'initial';
  return (
    <Card aria-live="polite">
      <ListRow
        icon={isStale ? 'refresh' : 'earth'}
        tone={isStale ? 'warning' : 'primary'}
        title={t(`placeholder.${state}.title`)}
        description={t(`placeholder.${state}.description`)}
      />
    </Card>
  );
}
