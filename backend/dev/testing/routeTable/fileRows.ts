import { randomUUID } from 'node:crypto';
import type { RouteRequest, RouteRow } from './routeRow';
import type { Scenario } from './scenario';

const UPLOAD = { contentType: 'image/jpeg', byteLength: 50_000 };

function parseSignedUrl(signedUrl: string | undefined): RouteRequest {
  const { pathname, searchParams } = new URL(String(signedUrl));
  return { params: { key: pathname.replace(/^.*?\/files\//, '') }, query: Object.fromEntries(searchParams) };
}

async function createUploadRequest({ friend }: Scenario): Promise<RouteRequest> {
  const { body } = await friend.post('/media/upload-url', UPLOAD).expect(200);
  return {
    ...parseSignedUrl(body.url),
    contentType: UPLOAD.contentType,
    body: Buffer.alloc(UPLOAD.byteLength),
  };
}

export const FILE_ROWS: RouteRow[] = [
  ['POST /media/upload-url', 'member', () => ({ body: { id: randomUUID(), ...UPLOAD } })],
  ['PUT /files/*key', 'anonymous', createUploadRequest],
  ['GET /files/*key', 'anonymous', ({ post }) => parseSignedUrl(post.photos[0]?.url)],
  ['GET /vibe/images/files/*key', 'anonymous', ({ answer }) => parseSignedUrl(answer.images[0]?.url)],
];
