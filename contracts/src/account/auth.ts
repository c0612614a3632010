import { z } from 'zod';
import { idSchema } from '../common';

export const authProviderSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]+$/),
  displayName: z.string().min(1),
  issuer: z.url(),
  clientId: z.string().min(1),
  redirectUrl: z.string().default('app.saanjh:/oauth/callback'),
});
export type AuthProvider = z.infer<typeof authProviderSchema>;

/** What the app needs from the server before anyone signs in. */
export const appConfigSchema = z.object({
  providers: z.array(authProviderSchema),
  supportEmail: z.email(),
  /** Whether `POST /vibe/transcriptions` is available. */
  hasTranscription: z.boolean(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

export const signInRequestSchema = z.object({
  idToken: z.string().min(1).max(16_384),
  nonce: z.string().min(1).max(256),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResponseSchema = tokenPairSchema.extend({ userId: idSchema, isNew: z.boolean() });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(256) });
