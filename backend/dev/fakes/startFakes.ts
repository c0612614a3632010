import { startHttpServer, type ListenAddress } from '../httpServer';
import { createFakeImages } from './fakeImages';
import { startFakeIssuer, type FakeIssuer } from './fakeIssuer';
import { createFakeState, type FakeState } from './fakeState';
import { createFakeModel } from './model/fakeModel';

export const TEST_PROVIDER = { id: 'test', displayName: 'Test ID', clientId: 'saanjh' };

export interface Fakes {
  state: FakeState;
  issuer: FakeIssuer;
  /** The backend settings that point at the fakes. */
  environment: Record<string, string>;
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

  return {
    state,
    issuer,
    environment: {
      OIDC_PROVIDERS: JSON.stringify([{ ...TEST_PROVIDER, issuer: issuer.url }]),
      MODEL_URL: `${model.url}/v1`,
      MODEL_NAME: 'fake',
      IMAGES_URL: `${images.url}/v1`,
    },
    async stop() {
      await Promise.all([issuer, model, images].map((server) => server.stop()));
    },
  };
}
