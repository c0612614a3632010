import type { RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { ServerBehavior } from './model/serverBehavior';
import { DEFAULT_PAGES } from './search/defaultPages';
import type { IndexedPage } from './search/pageIndex';

const MAX_RECORDED_REQUEST_COUNT = 2000;

export const fakeServiceSchema = z.enum(['model', 'images', 'search', 'transcription']);
export type FakeService = z.infer<typeof fakeServiceSchema>;

export const faultSchema = z.enum(['unavailable', 'rate_limited', 'hang', 'invalid_json']);
export type Fault = z.infer<typeof faultSchema>;

export interface RecordedRequest {
  service: FakeService;
  body: unknown;
}

/** What tests and the control API read from, and change in, the fake servers. */
export interface FakeState {
  requests: RecordedRequest[];
  faults: Partial<Record<FakeService, Fault>>;
  /** Replaces the fake model's next free-text answer, once. */
  nextModelResponse: string | undefined;
  /** The delay between two chunks of a free-text answer. */
  tokenDelayMs: number;
  /** Replaces the fake model's next object of each schema name, once. */
  nextModelObjects: Record<string, unknown>;
  modelBehavior: ServerBehavior;
  /** How many model responses the backend closed before their end. */
  cancelledModelResponseCount: number;
  searchPages: IndexedPage[];
}

export function createFakeState(): FakeState {
  return {
    requests: [],
    faults: {},
    nextModelResponse: undefined,
    tokenDelayMs: 0,
    nextModelObjects: {},
    modelBehavior: { server: 'llama.cpp' },
    cancelledModelResponseCount: 0,
    searchPages: DEFAULT_PAGES,
  };
}

function sendRetryableError(response: Response, status: number, message: string): void {
  response.status(status).set('Retry-After-Ms', '1').json({ error: { message } });
}

/** Records each request to `service`, and answers it with the fault that is set for that service, if any. */
export function recordAndApplyFault(state: FakeState, service: FakeService): RequestHandler {
  return (request, response, next) => {
    state.requests.push({ service, body: request.body ?? request.query });
    if (state.requests.length > MAX_RECORDED_REQUEST_COUNT) state.requests.shift();

    switch (state.faults[service]) {
      case 'unavailable':
        // Real servers quote the request in their errors, which is why the backend never logs an upstream message.
        return sendRetryableError(response, 503, JSON.stringify(request.body));
      case 'rate_limited':
        return sendRetryableError(response, 429, 'Too many requests');
      case 'invalid_json':
        response.send('data: {"choices": [\n\n');
        return;
      case 'hang':
        return;
      case undefined:
        return next();
    }
  };
}
