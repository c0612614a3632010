import OpenAI from 'openai';

export interface ModelServer {
  url: string;
  apiKey: string | undefined;
}

/** A client for any server that speaks the OpenAI-compatible protocol. It never contacts a default host. */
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
