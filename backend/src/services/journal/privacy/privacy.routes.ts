import { idParamsSchema, pageQuerySchema } from '@saanjh/contracts/common';
import { journalSettingsUpdateSchema } from '@saanjh/contracts/journal/privacy';
import type { Router } from 'express';
import type { Context } from '../../../context';
import { eraseJournal } from '../entries/removal.service';
import { listAccessRecords } from './accessRecord.service';
import { getJournalSettings, updateJournalSettings } from './settings.service';

export function registerPrivacyRoutes(router: Router, context: Context): void {
  router.get('/journal/settings', async (request, response) => {
    response.json(await getJournalSettings(context, request.userId));
  });

  router.patch('/journal/settings', async (request, response) => {
    response.json(
      await updateJournalSettings(context, request.userId, journalSettingsUpdateSchema.parse(request.body)),
    );
  });

  router.get('/journal/access-records', async (request, response) => {
    response.json(await listAccessRecords(context, request.userId, pageQuerySchema.parse(request.query)));
  });

  router.put('/journal/erasures/:id', async (request, response) => {
    await eraseJournal(context, request.userId, idParamsSchema.parse(request.params).id);
    response.json({});
  });
}
