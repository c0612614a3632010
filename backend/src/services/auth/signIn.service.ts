import type { SignInRequest, SignInResponse } from '@saanjh/contracts/account/auth';
import type { Context } from '../../context';
import { NotFoundError } from '../../errors';
import type { Identity } from '../../integrations/identityVerifier';
import { findOrCreateAccount } from '../account/account.service';
import { createSession } from './session.service';

/** Starts a session for an identity that has already been verified. */
export async function signInIdentity(
  context: Context,
  providerId: string,
  identity: Identity,
): Promise<SignInResponse> {
  const account = await findOrCreateAccount(context, providerId, identity);
  return {
    ...(await createSession(context, account.id)),
    userId: account.id,
    isNew: account.handle === null,
  };
}

export async function signInWithProvider(
  context: Context,
  providerId: string,
  request: SignInRequest,
): Promise<SignInResponse> {
  const provider = context.settings.authProviders.find(({ id }) => id === providerId);
  if (!provider) throw new NotFoundError('provider', providerId);
  const identity = await context.integrations.identityVerifier.verifyIdToken(provider, request);
  return signInIdentity(context, providerId, identity);
}
