import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import type { Session } from '../types/session';
import { useServices } from './useServices';

export type SessionList =
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'loaded'; sessions: Session[] };

/** Every session, newest first, kept current as they change. */
export function useSessionList(): SessionList {
  const repository = useServices().sessions;
  const sessions = useAtomValue(repository.sessionsAtom);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) repository.listSessions().catch(() => setHasFailed(true));
  }, [repository, hasFailed]);

  if (sessions) return { status: 'loaded', sessions };
  return hasFailed ? { status: 'failed', retry: () => setHasFailed(false) } : { status: 'loading' };
}
