import { getWeekRange } from '@saanjh/contracts/journal/calendarDays';
import { hasMessages } from '@saanjh/contracts/journal/entries';
import type { Context } from '../../../context';
import { runInUserScope } from '../../../db/userScope';
import { sendPush } from '../../push/notification.service';
import { listEntries } from '../entries/entryList.repository';
import { writeJournal, type JournalWriteScope } from '../journalScope';
import { recordAccess } from '../privacy/accessRecord.service';
import { getJournalSettings } from '../privacy/settings.service';
import { cancelCoverPurge } from './coverPurge.repository';
import { createCoverPrompt, type CoverScene } from './coverScene';
import { storeCover } from './coverStorage';
import { createRecapRequest } from './recap.prompt';
import * as recapRepository from './recap.repository';
import { findWeek, updateWeek, type RecapWeekRow } from './recapWeek.repository';

export const MAX_RECAP_RETRY_COUNT = 6;

/** Runs `write` and returns true, unless the week's text has changed since `claimedWeek` was claimed. */
function writeIfCurrent(
  context: Context,
  claimedWeek: RecapWeekRow,
  write: (scope: JournalWriteScope, currentWeek: RecapWeekRow) => Promise<void>,
): Promise<boolean> {
  return writeJournal(context, claimedWeek.userId, async (scope) => {
    const currentWeek = await findWeek(scope, { id: claimedWeek.id });
    if (currentWeek?.revision !== claimedWeek.revision) return false;
    await write(scope, currentWeek);
    return true;
  });
}

async function findCurrentRecap(
  context: Context,
  week: RecapWeekRow,
): Promise<recapRepository.StoredRecap | null> {
  const recap = await runInUserScope(context, week.userId, (scope) =>
    recapRepository.findStoredRecap(scope, week.id),
  );
  return recap?.revision === week.revision ? recap : null;
}

async function writeRecapText(context: Context, week: RecapWeekRow): Promise<void> {
  const { id, userId, revision } = week;
  const { chatModel } = context.integrations;
  const allEntries = await runInUserScope(context, userId, (scope) =>
    listEntries(scope, getWeekRange(week.weekStart)),
  );
  const entries = allEntries.filter(hasMessages);
  if (entries.length === 0) return;

  await recordAccess(
    context,
    userId,
    'recap',
    entries.map((entry) => entry.localDate),
  );
  const content = await chatModel.generateObject(createRecapRequest(entries, chatModel.contextTokenCount));
  const isStored = await writeIfCurrent(context, week, async (scope) => {
    await recapRepository.upsertRecap(scope, {
      id,
      revision,
      content,
      createdAt: context.clock.getCurrentTime(),
    });
    await updateWeek(scope, id, { status: 'ready', isAnnounced: true });
  });
  if (isStored && !week.isAnnounced)
    sendPush(context, [userId], { kind: 'recap', targetId: id, sourceName: null });
}

async function writeRecapCover(context: Context, week: RecapWeekRow, scene: CoverScene): Promise<void> {
  const image = await context.integrations.imageModel.generateImage({
    prompt: createCoverPrompt(scene),
    size: '1536x1024',
  });
  const coverKey = await storeCover(context, week.userId, image);
  await writeIfCurrent(context, week, async (scope) => {
    await recapRepository.setCoverKey(scope, week.id, coverKey);
    await cancelCoverPurge(scope, coverKey);
  });
}

/** The text is stored first, so a failed cover does not delay it, and a retry repeats only what is missing. */
async function writeMissingParts(context: Context, week: RecapWeekRow): Promise<void> {
  if (!(await findCurrentRecap(context, week))) await writeRecapText(context, week);
  const recap = await findCurrentRecap(context, week);
  if (recap?.coverKey === null) await writeRecapCover(context, week, recap.content.scene);
}

function finishWeek(scope: JournalWriteScope, { id, status }: RecapWeekRow): Promise<void> {
  return updateWeek(scope, id, { status: status === 'ready' ? 'ready' : 'none', dueDate: null });
}

function recordFailure(scope: JournalWriteScope, { id, status, attemptCount }: RecapWeekRow): Promise<void> {
  const hasText = status === 'ready';
  return attemptCount > MAX_RECAP_RETRY_COUNT
    ? updateWeek(scope, id, { status: hasText ? 'ready' : 'failed', dueDate: null })
    : updateWeek(scope, id, { status: hasText ? 'ready' : 'writing' });
}

/** One attempt at a claimed week. With replies and recaps off, the week is dropped and never read later. */
export async function attemptRecap(context: Context, week: RecapWeekRow): Promise<void> {
  try {
    const { aiEnabled } = await getJournalSettings(context, week.userId);
    if (aiEnabled) await writeMissingParts(context, week);
    await writeIfCurrent(context, week, finishWeek);
  } catch (error) {
    context.logger.warn(
      { err: error, recapId: week.id, attemptCount: week.attemptCount },
      'Recap attempt failed',
    );
    await writeIfCurrent(context, week, recordFailure);
  }
}
