import { MOOD_NAMES, type JournalMessage } from '@saanjh/contracts/journal/entries';
import type { WeeklyRecap } from '@saanjh/contracts/journal/recaps';
import { t } from 'i18next';
import { formatWeekday } from '../../i18n/dates';
import { getPlatform } from '../../platform/platformServices';
import { isOnline } from '../../store/deviceStatus';
import { runWithoutLocking } from '../lock/autoLock';
import { formatWrittenTime } from './journalFormats';
import { useJournalStore } from './journalStore';
import { syncJournal } from './journalSync';
import type { LocalEntry } from './journalWrite';
import { getLocalDate } from './localDates';

const JSON_FORMAT = { format: 'saanjh-journal', version: 1 };
const ENTRIES_PER_BATCH = 100;

export type ExportFormat = 'markdown' | 'json';

interface ExportWriter {
  extension: string;
  contentType: string;
  formatEntry(entry: LocalEntry): string;
  formatRecap(recap: WeeklyRecap): string;
  joinDocument(entries: string[], recaps: string[], exportedAt: Date): string;
}

function formatMarkdownMessage(message: JournalMessage): string {
  if (message.role === 'member') return `**${formatWrittenTime(message)}**\n\n${message.text}`;
  return `**${t('journal.export.companion')}**\n\n${message.text}`.replace(/^/gm, '> ');
}

const WRITERS: Record<ExportFormat, ExportWriter> = {
  markdown: {
    extension: 'md',
    contentType: 'text/markdown',
    formatEntry({ localDate, mood, messages }) {
      const moodLabels = mood === null ? [] : [t(`journal.moods.${MOOD_NAMES[mood]}`)];
      const heading = [localDate, formatWeekday(localDate), ...moodLabels].join(' · ');
      return [`## ${heading}`, ...messages.map(formatMarkdownMessage)].join('\n\n');
    },
    formatRecap: ({ weekStart, title, text, closingQuestion }) =>
      `## ${weekStart} · ${title}\n\n${text}\n\n${closingQuestion}`,
    joinDocument(entries, recaps) {
      const recapHeadings =
        recaps.length > 0 ? [`# ${t('journal.recaps.title')} (${t('common.aiGenerated')})`] : [];
      return `${[`# ${t('common.tabs.chronicle')}`, ...entries, ...recapHeadings, ...recaps].join('\n\n')}\n`;
    },
  },
  json: {
    extension: 'json',
    contentType: 'application/json',
    formatEntry: ({ localDate, mood, messages }) => JSON.stringify({ localDate, mood, messages }),
    formatRecap: ({ weekStart, title, points, closingQuestion, createdAt }) =>
      JSON.stringify({ weekStart, title, points, closingQuestion, createdAt }),
    joinDocument: (entries, recaps, exportedAt) =>
      [
        `{"format":"${JSON_FORMAT.format}","version":${JSON_FORMAT.version},"exportedAt":"${exportedAt.toISOString()}",`,
        `"entries":[\n${entries.join(',\n')}\n],`,
        `"recaps":[\n${recaps.join(',\n')}\n]}\n`,
      ].join('\n'),
  },
};

/** Formats in batches and yields between them, so that years of entries do not freeze the screen. */
async function formatEntries(
  writer: ExportWriter,
  entries: LocalEntry[],
  onProgress: (fraction: number) => void,
): Promise<string[]> {
  const texts: string[] = [];
  while (texts.length < entries.length) {
    texts.push(...entries.slice(texts.length, texts.length + ENTRIES_PER_BATCH).map(writer.formatEntry));
    onProgress(texts.length / entries.length);
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
  }
  return texts;
}

/** Opens the share sheet with the whole journal, oldest first. Resolves with false when the member cancels. */
export async function exportJournal(
  format: ExportFormat,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  if (isOnline()) await syncJournal();
  const { clock, sharing } = getPlatform();
  const { entries, recapWeeks } = useJournalStore.getState();
  const writer = WRITERS[format];
  const now = clock.getCurrentTime();

  const entryTexts = await formatEntries(writer, [...entries].reverse(), onProgress);
  const recapTexts = recapWeeks.flatMap(({ recap }) => (recap ? writer.formatRecap(recap) : [])).reverse();
  const file = {
    fileName: `saanjh-journal-${getLocalDate(now)}.${writer.extension}`,
    contentType: writer.contentType,
    content: writer.joinDocument(entryTexts, recapTexts, now),
  };
  return runWithoutLocking(() => sharing.shareTextFile(file));
}
