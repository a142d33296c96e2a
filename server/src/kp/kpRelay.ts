import type { KpResponse } from '@isogon/contract';

import { parseKpFeed } from './parseKpFeed';

export const KP_CACHE_DURATION_MS = 5 * 60_000;
export const KP_RETRY_DELAY_MS = 10_000;

export interface KpRelay {
  /** The last good value, refreshed first if that is due. Null if there has never been one. */
  getKp(): Promise<KpResponse | null>;
}

interface KpRelayOptions {
  feedUrl: string;
  timeoutMs: number;
  getTimeMs(): number;
  onUpstreamError(error: unknown): void;
}

export function createKpRelay(options: KpRelayOptions): KpRelay {
  const { feedUrl, timeoutMs, getTimeMs, onUpstreamError } = options;
  let lastGoodValue: KpResponse | null = null;
  let nextRefreshTimeMs = -Infinity;
  let pendingRefresh: Promise<void> | null = null;

  async function refreshValue(): Promise<void> {
    try {
      const response = await fetch(feedUrl, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`KP_FEED_URL answered with status ${response.status}`);
      }
      lastGoodValue = parseKpFeed(await response.json());
      nextRefreshTimeMs = getTimeMs() + KP_CACHE_DURATION_MS;
    } catch (error) {
      onUpstreamError(error);
      nextRefreshTimeMs = getTimeMs() + KP_RETRY_DELAY_MS;
    }
  }

  return {
    async getKp() {
      if (getTimeMs() >= nextRefreshTimeMs) {
        pendingRefresh ??= refreshValue().finally(() => (pendingRefresh = null));
        await pendingRefresh;
      }
      return lastGoodValue;
    },
  };
}
