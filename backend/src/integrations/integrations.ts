import type { Environment } from '../config/environment';
import { createIdentityVerifier, type IdentityVerifier } from './identityVerifier';
import { createImageModel, type ImageModel } from './images/imageModel';
import { createChatModel, type ChatModel } from './model/chatModel';
import { createStorage, type Storage } from './storage/storage';

/** Clients for the servers outside the backend. */
export interface Integrations {
  chatModel: ChatModel;
  imageModel: ImageModel;
  identityVerifier: IdentityVerifier;
  storage: Storage;
}

export async function createIntegrations(environment: Environment): Promise<Integrations> {
  return {
    chatModel: createChatModel({
      url: environment.MODEL_URL,
      apiKey: environment.MODEL_API_KEY,
      modelName: environment.MODEL_NAME,
      contextTokenCount: environment.MODEL_CONTEXT_TOKENS,
      idleTimeoutMs: environment.MODEL_IDLE_TIMEOUT_MS,
    }),
    imageModel: createImageModel(
      { url: environment.IMAGES_URL, apiKey: environment.IMAGES_API_KEY },
      environment.IMAGES_MODEL_NAME,
    ),
    identityVerifier: createIdentityVerifier(),
    storage: await createStorage(environment),
  };
}
