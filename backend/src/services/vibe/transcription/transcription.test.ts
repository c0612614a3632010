import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();
const user = await backend.createUser();

/** The fake transcription server reads the bytes as the words that were spoken. */
function sendUtterance(spokenText: string, contentType = 'audio/wav') {
  return user.post('/vibe/transcriptions').type(contentType).send(Buffer.from(spokenText));
}

describe('POST /vibe/transcriptions', () => {
  it('is announced in /config', async () => {
    expect((await user.get('/config')).body.hasTranscription).toBe(true);
  });

  it.each(['llama.cpp', 'vllm'] as const)('reads the language as the %s family names it', async (server) => {
    backend.fakes.state.modelBehavior = { server };

    expect((await sendUtterance('आप कैसे हैं')).body).toEqual({ text: 'आप कैसे हैं', language: 'hi' });
  });

  it('joins a word that whisper.cpp splits between two segments', async () => {
    backend.fakes.state.modelBehavior = { server: 'llama.cpp' };
    const spokenText = 'Which trains run overnight from Bengaluru to Thiruvananthapuram?';

    expect((await sendUtterance(spokenText)).body.text).toBe(spokenText);
  });

  it('returns no text for the silence marker of whisper.cpp', async () => {
    expect((await sendUtterance('[BLANK_AUDIO]')).body.text).toBe('');
  });

  it('returns no language when the server names none', async () => {
    expect((await sendUtterance('RIFF\0')).body).toEqual({ text: '', language: null });
  });

  it.each([
    ['an empty body', '', 'audio/wav'],
    ['a body that is not audio', 'Hello', 'text/plain'],
  ])('rejects %s', async (_name, spokenText, contentType) => {
    expect((await sendUtterance(spokenText, contentType)).status).toBe(400);
  });

  it.each(['rate_limited', 'invalid_json'] as const)('reports the server fault %s', async (fault) => {
    backend.fakes.state.faults.transcription = fault;

    expect((await sendUtterance('Hello')).body.error.code).toBe('transcription_unavailable');
  });
});
