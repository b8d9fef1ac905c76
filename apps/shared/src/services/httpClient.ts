import {
  ApiError,
  ERROR_STATUSES,
  type ErrorCode,
  type ErrorReply,
  REQUEST_TIMEOUT_MS,
} from '@nightpin/core';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import type { UploadOptions } from './api.types';

export type HttpRequest = Pick<
  AxiosRequestConfig,
  'baseURL' | 'method' | 'url' | 'params' | 'data' | 'headers'
> &
  UploadOptions;

function toApiError(error: unknown): ApiError {
  const response = isAxiosError<Partial<ErrorReply> | null>(error) ? error.response : undefined;
  const { code, message } = response?.data ?? {};
  if (code !== undefined && code in ERROR_STATUSES && message !== undefined) {
    return new ApiError(code as ErrorCode, message);
  }
  // The axios error is not kept as `cause`: its config holds the token and the request body.
  return new ApiError('offline', `No API reply (HTTP status ${response?.status ?? 'none'})`);
}

/**
 * Sends one request, which times out `REQUEST_TIMEOUT_MS` after its start or its last upload progress.
 * The `timeout` option of axios is not used: on Android it covers a whole upload and looks like a network error.
 */
export async function sendRequest<Reply>({
  signal,
  onProgress,
  ...config
}: HttpRequest): Promise<Reply> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  function reportProgress({ progress }: { progress?: number }): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    if (progress !== undefined) onProgress?.(progress);
  }

  try {
    const response = await axios.request<Reply>({
      ...config,
      signal: controller.signal,
      onUploadProgress: config.data instanceof FormData ? reportProgress : undefined,
      // A hotel's Wi-Fi portal answers 200 with HTML, which must fail rather than pass as data.
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
    return response.data;
  } catch (error) {
    if (signal?.aborted) throw new ApiError('cancelled', 'The request was cancelled');
    if (controller.signal.aborted) {
      throw new ApiError('timeout', `No reply within ${REQUEST_TIMEOUT_MS} ms`);
    }
    throw toApiError(error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
