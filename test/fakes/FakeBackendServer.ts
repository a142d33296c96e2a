import type { CrowdPoint, KpResponse, ShareRequest } from '@isogon/contract';
import { shareRequestSchema } from '@isogon/contract';
import { AxiosError, create, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

/** The HTTP API behind a real axios instance, so that tests run the real backend client. */
export class FakeBackendServer {
  /** A status code, or `timeout` for a request that is never answered. */
  behavior: number | 'timeout' = 200;
  kp: KpResponse = { kp: 3, issuedAt: '2027-01-10T09:00:00Z' };
  crowdPoints: CrowdPoint[] = [];
  /** When set, replaces the body of every 200 response. */
  responseBodyOverride: unknown;
  /** Every request that reached the server. */
  readonly requests: InternalAxiosRequestConfig[] = [];
  /** The share requests that were answered with 200. */
  readonly acceptedShares: ShareRequest[] = [];
  readonly httpClient = create({
    baseURL: 'https://api.test',
    adapter: (config) => this.handleRequest(config),
  });
  private readonly isReachable: () => boolean;

  constructor(isReachable: () => boolean) {
    this.isReachable = isReachable;
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isReachable()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    this.requests.push(config);
    if (this.behavior === 'timeout') {
      return new Promise((_resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new AxiosError('Aborted')));
      });
    }
    const response = { status: this.behavior, statusText: '', headers: {}, config, data: {} };
    if (this.behavior !== 200) {
      throw new AxiosError(`Status ${this.behavior}`, undefined, config, undefined, response);
    }
    return { ...response, data: this.responseBodyOverride ?? this.createResponseBody(config) };
  }

  private createResponseBody({ url, data }: InternalAxiosRequestConfig) {
    if (url === '/v1/kp') return this.kp;
    if (url === '/v1/crowd') return this.crowdPoints;
    const request = shareRequestSchema.parse(JSON.parse(data));
    this.acceptedShares.push(request);
    return { accepted: request.readings.length };
  }
}
