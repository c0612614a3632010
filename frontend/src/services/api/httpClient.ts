import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { getPlatform } from '../../platform/platformServices';
import { isOnline } from '../../store/deviceStatus';
import { createResponseError, RequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 15_000;

function throwRequestError(error: AxiosError): never {
  if (error.response?.status) throw createResponseError(error.response.status, error.response.data);
  throw new RequestError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable');
}

/** Sends one request with no access token. Every failure is a `RequestError`. Without `schema`, the body is dropped. */
export async function sendRequest<Body = void>(
  config: AxiosRequestConfig,
  schema?: z.ZodType<Body>,
): Promise<Body> {
  if (!isOnline()) throw new RequestError('offline');
  const response = await axios
    .request({
      baseURL: getPlatform().apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      ...config,
    })
    .catch(throwRequestError);
  if (!schema) return undefined as Body;

  const result = schema.safeParse(response.data);
  if (!result.success) throw new RequestError('invalid_response', response.status);
  return result.data;
}
