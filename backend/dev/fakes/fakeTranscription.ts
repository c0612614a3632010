import { isUtf8 } from 'node:buffer';
import { LANGUAGES, type LanguageCode } from '@saanjh/contracts/languages';
import express, { type Express } from 'express';
import { recordAndApplyFault, type FakeState } from './fakeState';
import { detectLanguage } from './language/detectLanguage';
import { parseMultipartBody } from './multipartBody';

/** whisper.cpp wraps the text into segments without regard to words, and names the language in English. */
function formatAsWhisperCpp(text: string, language: LanguageCode): object {
  return { text: text.replace(/.{1,60}/gu, '$&\n'), language: LANGUAGES[language].englishName.toLowerCase() };
}

/** Reads the uploaded file as UTF-8 text, which stands for speech. Real audio gives an empty transcript. */
export function createFakeTranscription(state: FakeState): Express {
  const app = express().use(parseMultipartBody, recordAndApplyFault(state, 'transcription'));

  app.post('/v1/audio/transcriptions', async (request, response) => {
    const bytes = Buffer.from(await (request.body.file as File).arrayBuffer());
    if (!isUtf8(bytes) || bytes.includes(0)) {
      response.json({ text: '' });
      return;
    }
    const text = ` ${bytes}`;
    const { language } = detectLanguage(text);
    const isWhisperCpp = state.modelBehavior.server === 'llama.cpp';
    response.json(isWhisperCpp ? formatAsWhisperCpp(text, language) : { text, language });
  });

  return app;
}
