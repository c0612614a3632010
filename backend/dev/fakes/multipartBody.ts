import { buffer } from 'node:stream/consumers';
import type { RequestHandler } from 'express';

/** Sets `request.body` to the form's fields. An uploaded file is a `File`. */
export const parseMultipartBody: RequestHandler = async (request, _response, next) => {
  const headers = { 'Content-Type': request.get('Content-Type') ?? '' };
  request.body = Object.fromEntries(await new Response(await buffer(request), { headers }).formData());
  next();
};
