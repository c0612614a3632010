import type { AddressRule } from '../../src/integrations/pages/addressRules';
import { startHttpServer, type ListenAddress } from '../httpServer';
import { createFakeImages } from './fakeImages';
import { startFakeIssuer, type FakeIssuer } from './fakeIssuer';
import { createFakeState, type FakeState } from './fakeState';
import { createFakeTranscription } from './fakeTranscription';
import { createFakeModel } from './model/fakeModel';
import { createFakeSearch } from './search/fakeSearch';

export const TEST_PROVIDER = { id: 'test', displayName: 'Test ID', clientId: 'saanjh' };

export interface Fakes {
  state: FakeState;
  issuer: FakeIssuer;
  /** The backend settings that point at the fakes. */
  environment: Record<string, string>;
  /** Allows only the server of the fake search engine's pages. */
  isPageServerAddress: AddressRule;
  stop(): Promise<void>;
}

/** Starts the fake servers on the ports after `controlAddress`, or on free ports when its port is 0. */
export async function startFakes(controlAddress: ListenAddress): Promise<Fakes> {
  const { host, port } = controlAddress;
  const getAddress = (offset: number): ListenAddress => ({ host, port: port === 0 ? 0 : port + offset });

  const state = createFakeState();
  const issuer = await startFakeIssuer(getAddress(1));
  const model = await startHttpServer(createFakeModel(state), getAddress(2));
  const images = await startHttpServer(createFakeImages(state), getAddress(3));
  const search = await startHttpServer(createFakeSearch(state), getAddress(4));
  const transcription = await startHttpServer(createFakeTranscription(state), getAddress(5));

  return {
    state,
    issuer,
    environment: {
      OIDC_PROVIDERS: JSON.stringify([{ ...TEST_PROVIDER, issuer: issuer.url }]),
      MODEL_URL: `${model.url}/v1`,
      MODEL_NAME: 'fake',
      IMAGES_URL: `${images.url}/v1`,
      SEARCH_URL: search.url,
      TRANSCRIPTION_URL: `${transcription.url}/v1`,
    },
    isPageServerAddress: (address, port) =>
      address === search.address.address && port === search.address.port,
    async stop() {
      await Promise.all([issuer, model, images, search, transcription].map((server) => server.stop()));
    },
  };
}
