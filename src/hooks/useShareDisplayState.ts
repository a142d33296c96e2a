import { useAtomValue } from 'jotai';

import { getSentReadingCount } from '../services/sharing/shareProgress';
import type { Session, ShareState } from '../types/session';
import { useServices } from './useServices';

export type ShareDisplayState = ShareState | 'uploading' | 'partlyUploaded';

/** The stored share state, refined by what is being sent now and by what remains unsent. */
export function useShareDisplayState({ id, share, readingCount }: Session): ShareDisplayState {
  const uploadingSessionId = useAtomValue(useServices().sharing.uploadingSessionIdAtom);
  if (share.state === 'queued' && uploadingSessionId === id) return 'uploading';
  if (share.state === 'uploaded' && getSentReadingCount(share) < readingCount) {
    return 'partlyUploaded';
  }
  return share.state;
}
