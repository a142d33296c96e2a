import type { CrowdPoint, KpResponse, ShareRequest } from '@isogon/contract';
import { shareRequestSchema } from '@isogon/contract';
import { AxiosError, create, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

/** The HTTP API behind a real axios instance, so that tests run the real backend client. */
export class FakeBackendServer {
  /**
   * A status code; `timeout` for a request that is never answered; or `lostResponse` for one that
   * takes effect before the connection breaks.
   */
  behavior: number | 'timeout' | 'lostResponse' = 200;
  /** The delay between handling a request and delivering its 200 response. */
  latencyMs = 0;
  kp: KpResponse = { kp: 3, issuedAt: '2027-01-10T09:00:00Z' };
  crowdPoints: CrowdPoint[] = [];
  /** When set, replaces the body of every 200 response. */
  responseBodyOverride: unknown;
  /** Every request that reached the server. */
  readonly requests: InternalAxiosRequestConfig[] = [];
  /** The share requests that were stored. */
  readonly acceptedShares: ShareRequest[] = [];
  readonly httpClient = create({
    baseURL: 'https://api.test',
    adapter: (config) => this.handleRequest(config),
  });
  private readonly isReachable: () => boolean;

  constructor(isReachable: () => boolean) {
    this.isReachable = isReachable;
  }

  /** The IDs of the stored readings, without duplicates, as the real server keeps them. */
  getStoredReadingIds() {
    return [
      ...new Set(this.acceptedShares.flatMap(({ readings }) => readings.map(({ id }) => id))),
    ];
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isReachable()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    this.requests.push(config);
    if (this.behavior === 'timeout') {
      return new Promise((_resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new AxiosError('Aborted')));
      });
    }
    if (this.behavior === 'lostResponse') {
      this.createResponseBody(config);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const response = { status: this.behavior, statusText: '', headers: {}, config, data: {} };
    if (this.behavior !== 200) {
      throw new AxiosError(`Status ${this.behavior}`, undefined, config, undefined, response);
    }
    const data = this.responseBodyOverride ?? this.createResponseBody(config);
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    return { ...response, data };
  }

  private createResponseBody({ url, data }: InternalAxiosRequestConfig) {
    if (url === '/v1/kp') return this.kp;
    if (url === '/v1/crowd') return this.crowdPoints;
    const request = shareRequestSchema.parse(JSON.parse(data));
    this.acceptedShares.push(request);
    return { accepted: request.readings.length };
  }
}
