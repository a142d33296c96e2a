import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareDisplayState } from '../../hooks/useShareDisplayState';
import type { Session } from '../../types/session';
import { Badge } from '../ui/Badge';
import { SHARE_APPEARANCE } from './shareAppearance';

export function ShareBadge({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('sharing');
  const state = useShareDisplayState(session);
  return <Badge {...SHARE_APPEARANCE[state]} label={t(`badge.${state}`)} />;
}
