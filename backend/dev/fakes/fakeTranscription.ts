import { isUtf8 } from 'node:buffer';
import { LANGUAGES } from '@saanjh/contracts/languages';
import express, { type Express } from 'express';
import { recordAndApplyFault, type FakeState } from './fakeState';
import { detectLanguage } from './language/detectLanguage';
import { parseMultipartBody } from './multipartBody';

/** Reads the uploaded file as UTF-8 text, which stands for speech. Real audio gives an empty transcript. */
export function createFakeTranscription(state: FakeState): Express {
  const app = express().use(parseMultipartBody, recordAndApplyFault(state, 'transcription'));

  app.post('/v1/audio/transcriptions', async (request, response) => {
    const bytes = Buffer.from(await (request.body.file as File).arrayBuffer());
    if (!isUtf8(bytes) || bytes.includes(0)) {
      response.json({ text: '' });
      return;
    }
    const { language } = detectLanguage(bytes.toString());
    // whisper.cpp, the companion of llama.cpp, gives the English name of the language.
    const isNamed = state.modelBehavior.server === 'llama.cpp';
    response.json({
      text: ` ${bytes}\n`,
      language: isNamed ? LANGUAGES[language].englishName.toLowerCase() : language,
    });
  });

  return app;
}
