/** Begins the key of each session record. */
export const SESSION_KEY_PREFIX = 'session/';

/** Begins the keys of the chunks, summaries and waypoints that a session record owns. */
export const CONTENT_KEY_PREFIX = 'session-content/';

export function getSessionKey(sessionId: string): string {
  return SESSION_KEY_PREFIX + sessionId;
}

function getContentKeyPrefix(sessionId: string): string {
  return `${CONTENT_KEY_PREFIX}${sessionId}/`;
}

export function getChunkKey(sessionId: string, chunkIndex: number): string {
  return `${getContentKeyPrefix(sessionId)}chunk/${chunkIndex}`;
}

export function getSummaryPageKey(sessionId: string, pageIndex: number): string {
  return `${getContentKeyPrefix(sessionId)}summaries/${pageIndex}`;
}

export function getWaypointKeyPrefix(sessionId: string): string {
  return `${getContentKeyPrefix(sessionId)}waypoint/`;
}

/** Accepts the key of a session record or of its content. */
export function extractSessionId(key: string): string {
  return key.split('/')[1];
}
