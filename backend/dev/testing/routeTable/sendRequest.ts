import { stringify, type ParsedUrlQueryInput } from 'node:querystring';
import { request as sendHttpRequest } from 'undici';
import type { RouteRequest } from './routeRow';

export interface RouteResponse {
  status: number;
  text: string;
}

/** Sends `request` with the token of its `caller`, if it has one. `params` go into the path without encoding. */
export async function sendRouteRequest(
  apiUrl: string,
  route: string,
  { caller, params = {}, query, body, contentType = 'application/json' }: RouteRequest,
): Promise<RouteResponse> {
  const [method, pattern = ''] = route.split(' ');
  const path = pattern.replace(/[:*](\w+)/g, (_match, name: string) => String(params[name]));
  const response = await sendHttpRequest(`${apiUrl}${path}?${stringify(query as ParsedUrlQueryInput)}`, {
    method,
    headers: { 'Content-Type': contentType, Authorization: caller && `Bearer ${caller.session.accessToken}` },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  return { status: response.statusCode, text: await response.body.text() };
}
