import OpenAI from 'openai';

export interface ModelServer {
  url: string;
  apiKey: string | undefined;
}

/**
 * A client for any server that speaks the OpenAI-compatible protocol. It never contacts a default host. `timeoutMs`
 * restarts for the retry and ends at the response headers, so each call also needs a signal that enforces its deadline.
 */
export function createProtocolClient({ url, apiKey }: ModelServer, timeoutMs: number): OpenAI {
  return new OpenAI({
    baseURL: url,
    // The client requires a key even when the server does not.
    apiKey: apiKey ?? 'none',
    organization: null,
    project: null,
    timeout: timeoutMs,
    maxRetries: 1,
    // At any other level the client prints frames that it cannot parse, and those can hold member text.
    logLevel: 'off',
  });
}

/** Rejects as soon as `signal` aborts. The client ignores its signal while it waits for a `Retry-After` of any length. */
export function waitForResponse<Body>(response: Promise<Body>, signal: AbortSignal): Promise<Body> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new OpenAI.APIUserAbortError());
    signal.addEventListener('abort', rejectAsAborted);
    void response.then(resolve, reject).finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}
