import type { CrowdPoint, KpResponse, ShareRequest, ShareResponse } from '@isogon/contract';

import type { MapBounds } from './map';

/**
 * `unavailable` covers a network error, a timeout, a 5xx status and a malformed response, and may
 * be retried. `rejected` is a 4xx status.
 */
export type BackendResult<Value> =
  { status: 'ok'; value: Value } | { status: 'unavailable' } | { status: 'rejected' };

/** No method rejects. An aborted request resolves as `unavailable`. */
export interface BackendClient {
  shareReadings(request: ShareRequest, signal?: AbortSignal): Promise<BackendResult<ShareResponse>>;
  fetchCrowdPoints(bounds: MapBounds, signal?: AbortSignal): Promise<BackendResult<CrowdPoint[]>>;
  fetchKp(): Promise<BackendResult<KpResponse>>;
}
