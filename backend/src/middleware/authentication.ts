import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { ForbiddenError, UnauthorizedError } from '../errors';
import { authenticateAccessToken } from '../services/auth/session.service';

declare module 'express-serve-static-core' {
  interface Request {
    userId: string;
    sessionId: string;
    hasProfile: boolean;
  }
}

export function requireSession(context: Context): RequestHandler {
  return async (request, _response, next) => {
    const accessToken = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    if (!accessToken) throw new UnauthorizedError('Authorization header must hold a bearer token');
    Object.assign(request, await authenticateAccessToken(context, accessToken));
    next();
  };
}

export const requireProfile: RequestHandler = (request, _response, next) => {
  if (!request.hasProfile)
    throw new ForbiddenError('account has no handle; set one with PATCH /me', 'profile_required');
  next();
};

export function requireStaff({ settings }: Context): RequestHandler {
  return (request, _response, next) => {
    if (!settings.staffUserIds.includes(request.userId))
      throw new ForbiddenError('the caller is not listed in STAFF_USER_IDS');
    next();
  };
}
