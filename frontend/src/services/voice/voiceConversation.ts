import type { Transcription } from '@saanjh/contracts/vibe/transcription';
import { getPlatform } from '../../platform/platformServices';
import { reportUnexpectedError } from '../errorReports';
import { askQuestion, stopAnswer } from '../vibe/questions';
import { speakLiveAnswer } from './speakLiveAnswer';
import { transcribeAudio } from './transcription';
import { useVoiceState } from './voiceState';

let activeController: AbortController | undefined;

/** Resolves with null when nothing was recognized. The server's text and language override the phone's. */
async function captureUtterance(
  hasTranscription: boolean,
  signal: AbortSignal,
): Promise<Transcription | null> {
  useVoiceState.setState({ phase: 'listening', caption: '', previousLanguage: null });
  const result = await getPlatform().speechRecognizer.recognizeUtterance({
    language: useVoiceState.getState().language,
    shouldRecordAudio: hasTranscription,
    onTranscript: (caption) => useVoiceState.setState({ caption }),
    onLevel: (inputLevel) => useVoiceState.setState({ inputLevel }),
    signal,
  });
  if (result.outcome !== 'recognized') {
    if (result.outcome !== 'aborted') useVoiceState.setState({ notice: result.outcome });
    return null;
  }

  if (!signal.aborted) useVoiceState.setState({ phase: 'thinking' });
  const transcription = result.audio && (await transcribeAudio(result.audio, signal));
  return {
    text: transcription?.text ?? result.transcript,
    language: transcription?.language ?? result.detectedLanguage,
  };
}

/** Listens, asks and speaks the answer. Resolves with whether the conversation can go on. */
async function runTurn(hasTranscription: boolean, signal: AbortSignal): Promise<boolean> {
  const utterance = await captureUtterance(hasTranscription, signal);
  if (!utterance || signal.aborted) return false;

  const recognizerLanguage = useVoiceState.getState().language;
  const language = utterance.language ?? recognizerLanguage;
  const address = askQuestion(utterance.text, { language, isSpoken: true });
  useVoiceState.setState({
    language,
    previousLanguage: language === recognizerLanguage ? null : recognizerLanguage,
    caption: utterance.text,
    answerId: address.answerId,
    isAnswerUnspoken: false,
  });

  const answer = await speakLiveAnswer(address, language, signal);
  return answer?.state !== 'failed' && !signal.aborted;
}

async function runConversation(hasTranscription: boolean, signal: AbortSignal): Promise<void> {
  try {
    let canContinue = true;
    while (canContinue) canContinue = await runTurn(hasTranscription, signal);
  } catch (error) {
    reportUnexpectedError(error);
    useVoiceState.setState({ notice: 'failed' });
  }
  if (!signal.aborted) pauseConversation();
}

/** Closes the microphone and stops the voice. An answer in progress is still written to the thread. */
export function pauseConversation(): void {
  activeController?.abort();
  useVoiceState.setState({ phase: 'paused', caption: '' });
}

/** Listens turn after turn, until a pause, silence or a failure. An answer in progress is stopped. */
export function startListening(hasTranscription: boolean): void {
  pauseConversation();
  stopAnswer();

  activeController = new AbortController();
  useVoiceState.setState({ notice: null });
  void runConversation(hasTranscription, activeController.signal);
}
