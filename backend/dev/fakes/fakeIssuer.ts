import express from 'express';
import {
  Events,
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
} from 'oauth2-mock-server';
import { startHttpServer, type ListenAddress, type RunningServer } from '../httpServer';
import { renderLoginPage } from './loginPage';

export interface FakeIssuer extends RunningServer {
  /** Signs an ID token with `claims` laid over a valid issuer and expiry. */
  createIdToken(claims: Record<string, unknown>): Promise<string>;
}

/** An OpenID Connect provider with PKCE, at which anyone can sign in as any subject. */
export async function startFakeIssuer(address: ListenAddress): Promise<FakeIssuer> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('ES256');

  const subjectsByCode = new Map<unknown, unknown>();
  const service = new OAuth2Service(issuer)
    .on(Events.BeforeAuthorizeRedirect, ({ url }: MutableRedirectUri, request: express.Request) => {
      subjectsByCode.set(url.searchParams.get('code'), request.query.login_hint);
    })
    .on(Events.BeforeTokenSigning, (token: MutableToken, request: express.Request) => {
      token.payload.sub = subjectsByCode.get(request.body.code);
    });

  const app = express();
  app.get('/authorize', (request, response, next) => {
    if (request.query.login_hint) next();
    else response.send(renderLoginPage(request.query));
  });
  app.use(service.requestHandler);

  const server = await startHttpServer(app, address);
  issuer.url = server.url;
  return {
    ...server,
    createIdToken: (claims) =>
      issuer.buildToken({ scopesOrTransform: (_header, payload) => Object.assign(payload, claims) }),
  };
}
