import { lookup } from 'node:dns/promises';
import { MIMEType } from 'node:util';
import { Agent, buildConnector, fetch, type Response } from 'undici';
import { isHttpUrl, type AddressRule } from './addressRules';

export const MAX_DOWNLOAD_BYTES = 3_000_000;
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const USER_AGENT = 'Mozilla/5.0 (compatible; SaanjhBot/1.0)';

export interface Download {
  /** The URL after redirects. */
  url: string;
  mimeType: MIMEType;
  bytes: Buffer;
}

export type Downloader = (url: string, acceptedTypes: string[], signal: AbortSignal) => Promise<Download>;

/** Connects to the address that was checked, so a second DNS answer cannot replace it. */
function createGuardedAgent(isAddressAllowed: AddressRule): Agent {
  const connectSocket = buildConnector({});

  async function resolveAllowedAddress({
    hostname,
    port,
    protocol,
  }: buildConnector.Options): Promise<string> {
    // `lookup` returns an IP literal unchanged, so literals pass through the same check.
    const { address } = await lookup(hostname, { order: 'ipv4first' });
    const defaultPort = protocol === 'https:' ? 443 : 80;
    if (!isAddressAllowed(address, Number(port) || defaultPort))
      throw new Error(`address ${address} is not allowed`);
    return address;
  }

  return new Agent({
    connect(options, callback) {
      resolveAllowedAddress(options)
        .then((address) => connectSocket({ ...options, hostname: address }, callback))
        .catch((error: Error) => callback(error, null));
    },
  });
}

/** Counts decompressed bytes, so a small gzip body cannot expand past the limit. */
async function readBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.byteLength;
    if (byteCount > MAX_DOWNLOAD_BYTES) throw new Error(`response exceeds ${MAX_DOWNLOAD_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Downloads untrusted URLs, with limits on address, redirects, content type and size. */
export function createDownloader(isAddressAllowed: AddressRule): Downloader {
  const dispatcher = createGuardedAgent(isAddressAllowed);

  return async (initialUrl, acceptedTypes, signal) => {
    const headers = { Accept: acceptedTypes.join(', '), 'User-Agent': USER_AGENT };
    let url = initialUrl;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      if (!isHttpUrl(url)) throw new Error('url must be http or https, with no credentials');
      const response = await fetch(url, { dispatcher, headers, signal, redirect: 'manual' });
      const mimeType = new MIMEType(response.headers.get('Content-Type') || 'text/html');
      if (response.ok && acceptedTypes.includes(mimeType.essence)) {
        return { url, mimeType, bytes: await readBody(response) };
      }

      await response.body?.cancel();
      const location = response.headers.get('Location');
      if (!location || !REDIRECT_STATUSES.includes(response.status)) {
        throw new Error(`server answered ${response.status} with content type ${mimeType.essence}`);
      }
      url = new URL(location, url).href;
    }
    throw new Error(`url redirects more than ${MAX_REDIRECT_COUNT} times`);
  };
}
