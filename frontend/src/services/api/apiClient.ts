import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { runWithAccessToken } from './credentials';
import { sendRequest } from './httpClient';

/** Sends an authenticated request, and checks the response body against `schema`. */
export function callApi<Body = void>(config: AxiosRequestConfig, schema?: z.ZodType<Body>): Promise<Body> {
  return runWithAccessToken((accessToken) =>
    sendRequest(
      { ...config, headers: { ...config.headers, Authorization: `Bearer ${accessToken}` } },
      schema,
    ),
  );
}
