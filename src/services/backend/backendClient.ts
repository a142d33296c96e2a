import { crowdResponseSchema, kpResponseSchema, shareResponseSchema } from '@isogon/contract';
import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import type { BackendClient, BackendResult } from '../../types/backend';

const SHARE_TIMEOUT_MS = 15_000;
const CROWD_TIMEOUT_MS = 15_000;
const KP_TIMEOUT_MS = 8_000;

/** Without a `baseURL` on `httpClient`, every request is `unavailable`. */
export function createBackendClient(httpClient: AxiosInstance): BackendClient {
  async function sendRequest<Value>(
    config: AxiosRequestConfig & { timeout: number },
    schema: z.ZodType<Value>,
    callerSignal?: AbortSignal,
  ): Promise<BackendResult<Value>> {
    if (!httpClient.defaults.baseURL || callerSignal?.aborted) return { status: 'unavailable' };

    // On iOS `timeout` limits only idle time, so an abort enforces the deadline.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const deadlineTimer = setTimeout(abortRequest, config.timeout);
    callerSignal?.addEventListener('abort', abortRequest);
    try {
      const response = await httpClient.request({ ...config, signal: controller.signal });
      return { status: 'ok', value: schema.parse(response.data) };
    } catch (error) {
      const statusCode = isAxiosError(error) ? (error.response?.status ?? 0) : 0;
      return { status: statusCode >= 400 && statusCode < 500 ? 'rejected' : 'unavailable' };
    } finally {
      clearTimeout(deadlineTimer);
      callerSignal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    shareReadings: (request, signal) =>
      sendRequest(
        { method: 'post', url: '/v1/share', data: request, timeout: SHARE_TIMEOUT_MS },
        shareResponseSchema,
        signal,
      ),
    fetchCrowdPoints: (bounds, signal) =>
      sendRequest(
        { url: '/v1/crowd', params: bounds, timeout: CROWD_TIMEOUT_MS },
        crowdResponseSchema,
        signal,
      ),
    fetchKp: () => sendRequest({ url: '/v1/kp', timeout: KP_TIMEOUT_MS }, kpResponseSchema),
  };
}
