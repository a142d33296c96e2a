import { useState } from 'react';

import type { Session } from '../types/session';
import { useServices } from './useServices';
import { useShareDisplayState } from './useShareDisplayState';

/** Auto-share can finish between Stop and the first render, and is still news then. */
const RECENT_SESSION_MS = 60_000;

/** True for a session that was fully uploaded before this visit, and still is. */
export function useIsShareSettled(session: Session): boolean {
  const { clock } = useServices().platform;
  const isUploaded = useShareDisplayState(session) === 'uploaded';
  const [wasUploadedEarlier] = useState(
    () =>
      isUploaded &&
      session.endedAt !== null &&
      clock.getTimeMs() - Date.parse(session.endedAt) > RECENT_SESSION_MS,
  );
  return wasUploadedEarlier && isUploaded;
}
