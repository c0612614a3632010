import { findCitationMarkers } from '@saanjh/contracts/vibe/citationMarkers';
import type { Citation } from '@saanjh/contracts/vibe/sources';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { askVibe, listModelRequests, setSearchPages } from '../../../../dev/testing/testVibe';
import { SUPPORT_SCHEMA_NAME } from '../prompts/checkCitations.prompt';

const backend = await startTestBackend();
const user = await backend.createUser();

/** Makes the model answer with `answerText` from one page, and returns the citations. */
async function checkAnswer(answerText: string): Promise<Citation[]> {
  setSearchPages(backend, {
    'Hill fort': '<p>The gate opens at dawn. An entry ticket costs ₹40. Carry water.</p>',
  });
  backend.fakes.state.nextModelResponse = answerText;
  return (await askVibe(user, 'What does the hill fort cost?')).citations;
}

function setModelVerdict(sentenceIndex: unknown): void {
  backend.fakes.state.nextModelObjects[SUPPORT_SCHEMA_NAME] = {
    verdicts: [{ claimIndex: 0, sentenceIndex }],
  };
}

describe('citations', () => {
  it('quotes the supporting sentence with the text around it', async () => {
    expect(await checkAnswer('A ticket costs ₹40 [1].')).toMatchObject([
      {
        sourceIndex: 1,
        claim: 'A ticket costs ₹40.',
        textBefore: 'The gate opens at dawn. ',
        quote: 'An entry ticket costs ₹40.',
        textAfter: ' Carry water.',
        supportStatus: 'lexical_match',
      },
    ]);
  });

  it.each([
    ['₹65 [1]', 'unsupported'],
    ['₹४० [1]', 'lexical_match'],
    ['An entry ticket costs ₹65 [1].', 'unsupported'],
    ['The gate never opens at dawn [1].', 'unsupported'],
    ['Elephants bathe in the moat [1].', 'unsupported'],
  ])('marks %j as %s', async (answerText, supportStatus) => {
    expect(await checkAnswer(answerText)).toMatchObject([{ supportStatus }]);
  });

  it('does not let the model accept a changed number', async () => {
    setModelVerdict(1);

    expect(await checkAnswer('टिकट ₹65 का है [1]।')).toMatchObject([{ supportStatus: 'unsupported' }]);
  });

  it('lets the model accept a claim in which one word is replaced', async () => {
    setModelVerdict(0);

    expect(await checkAnswer('The gate opens at daybreak [1].')).toMatchObject([
      { supportStatus: 'model_match' },
    ]);
  });

  it('quotes the sentence that the model picks for a translated claim', async () => {
    setModelVerdict(2);

    expect(await checkAnswer('पानी साथ रखें [1]।')).toMatchObject([
      { supportStatus: 'model_match', quote: 'Carry water.' },
    ]);
  });

  it('treats a sentence index that does not exist as no support', async () => {
    setModelVerdict(99);

    expect(await checkAnswer('पानी साथ रखें [1]।')).toMatchObject([{ supportStatus: 'unsupported' }]);
  });

  it('marks a claim unchecked when the model check fails', async () => {
    setModelVerdict('not a number');

    expect(await checkAnswer('पानी साथ रखें [1]।')).toMatchObject([{ supportStatus: 'unchecked' }]);
  });

  it('checks several reworded claims in one model call', async () => {
    await checkAnswer('पानी साथ रखें [1]। द्वार भोर में खुलता है [1]।');

    expect(listModelRequests(backend, SUPPORT_SCHEMA_NAME)).toHaveLength(1);
  });

  it('gives no citation to a number that is not a source', async () => {
    expect(await checkAnswer('Carry water [7]. Carry water [0].')).toEqual([]);
  });

  it('locates each citation at the offset that the shared parser finds', async () => {
    const answerText = '🙏 Read `marks[1]` first. Carry water [1]. The gate opens at dawn [1].';

    const offsets = (await checkAnswer(answerText)).map(({ markerOffset }) => markerOffset);

    expect(offsets).toEqual(findCitationMarkers(answerText).map(({ start }) => start));
  });
});
