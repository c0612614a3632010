import type { Environment } from '../config/environment';
import { createIdentityVerifier, type IdentityVerifier } from './identityVerifier';
import { createImageModel, type ImageModel } from './images/imageModel';
import { createChatModel, type ChatModel } from './model/chatModel';
import type { AddressRule } from './pages/addressRules';
import { createPageFetcher, type PageFetcher } from './pages/pageFetcher';
import { createWebSearch, type WebSearch } from './search/webSearch';
import { createStorage, type Storage } from './storage/storage';
import { createTranscriber, type Transcriber } from './transcription/transcriber';

/** Clients for the servers outside the backend. */
export interface Integrations {
  chatModel: ChatModel;
  imageModel: ImageModel;
  identityVerifier: IdentityVerifier;
  storage: Storage;
  webSearch: WebSearch;
  pageFetcher: PageFetcher;
  /** Null when `TRANSCRIPTION_URL` is not set. */
  transcriber: Transcriber | null;
}

export async function createIntegrations(
  environment: Environment,
  isAddressAllowed: AddressRule,
): Promise<Integrations> {
  return {
    chatModel: createChatModel({
      url: environment.MODEL_URL,
      apiKey: environment.MODEL_API_KEY,
      modelName: environment.MODEL_NAME,
      contextTokenCount: environment.MODEL_CONTEXT_TOKENS,
      idleTimeoutMs: environment.MODEL_IDLE_TIMEOUT_MS,
      reasoningEffort: environment.MODEL_REASONING_EFFORT,
    }),
    imageModel: createImageModel(
      { url: environment.IMAGES_URL, apiKey: environment.IMAGES_API_KEY },
      environment.IMAGES_MODEL_NAME,
    ),
    identityVerifier: createIdentityVerifier(),
    storage: await createStorage(environment),
    webSearch: createWebSearch(environment.SEARCH_URL, environment.SEARCH_TIMEOUT_MS),
    pageFetcher: createPageFetcher(isAddressAllowed, environment.PAGE_TIMEOUT_MS),
    transcriber: environment.TRANSCRIPTION_URL
      ? createTranscriber(
          { url: environment.TRANSCRIPTION_URL, apiKey: environment.TRANSCRIPTION_API_KEY },
          environment.TRANSCRIPTION_MODEL_NAME,
        )
      : null,
  };
}
