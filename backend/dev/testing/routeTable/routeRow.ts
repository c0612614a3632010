import type { TestUser } from '../testUser';
import type { Scenario } from './scenario';

/** Who may send the request of a row. */
export type RouteAccess =
  /** Anyone, with no token. */
  | 'anonymous'
  /** Any member. The response depends on the caller. */
  | 'member'
  /** Any member whom the owner of the addressed record has not blocked. */
  | 'unblocked'
  /** Only the owner or the participants of the addressed record, or staff. */
  | 'owner';

export interface RouteRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  /** A Buffer is sent as it is, and any other value as JSON. */
  body?: unknown;
  contentType?: string;
  /** Replaces the scenario's member, for a request that would make that account unusable. */
  caller?: TestUser;
}

export type RouteRow = [
  /** The method and the path pattern, as the router declares them. */
  route: string,
  access: RouteAccess,
  /** Creates what the request consumes, and returns a request that succeeds for the scenario's member. */
  prepareRequest: (scenario: Scenario) => RouteRequest | Promise<RouteRequest>,
];

/** The query of a route that takes a cursor. */
export const FIRST_PAGE = { limit: 20 };

export function createEmptyRequest(): RouteRequest {
  return {};
}

export function createPageRequest(): RouteRequest {
  return { query: FIRST_PAGE };
}
