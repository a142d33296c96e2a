import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWaypoints } from '../../hooks/useWaypoints';
import type { Session } from '../../types/session';
import { DipoleIllustration } from '../field/DipoleIllustration';
import { EmptyState } from '../ui/EmptyState';
import { WaypointSection } from './summary/WaypointSection';

/** A session without readings can still have waypoints. */
export function EmptySession({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('session');
  const waypoints = useWaypoints(useMemo(() => ({ sessionId: session.id }), [session.id]));
  const isRecording = session.endedAt === null;
  return (
    <>
      <EmptyState
        illustration={<DipoleIllustration />}
        title={t(isRecording ? 'empty.waitingTitle' : 'empty.title')}
        description={t(isRecording ? 'empty.waitingDescription' : 'empty.description')}
      />
      {waypoints.items.length > 0 && <WaypointSection waypoints={waypoints} />}
    </>
  );
}
