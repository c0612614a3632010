import { idParamsSchema } from '@saanjh/contracts/common';
import { mediaKeySchema } from '@saanjh/contracts/media/media';
import { reportRequestSchema, staffReportQuerySchema } from '@saanjh/contracts/social/reports';
import type { RequestHandler, Router } from 'express';
import type { Context } from '../../context';
import { requireStaff } from '../../middleware/authentication';
import { listReports, readReportedMedia, resolveReport, type ReportResolution } from './moderation.service';
import { createReport } from './report.service';
import type { ReportTarget } from './reportTarget';

const mediaParamsSchema = idParamsSchema.extend({ key: mediaKeySchema });

export function registerReportRoutes(router: Router, context: Context, targets: ReportTarget[]): void {
  function createResolutionHandler(status: ReportResolution['status']): RequestHandler {
    return async (request, response) => {
      const { id: reportId } = idParamsSchema.parse(request.params);
      response.json(await resolveReport(context, targets, { reportId, moderatorId: request.userId, status }));
    };
  }

  router.post('/reports', async (request, response) => {
    response.json(
      await createReport(context, targets, request.userId, reportRequestSchema.parse(request.body)),
    );
  });

  router.use('/staff', requireStaff(context));

  router.get('/staff/reports', async (request, response) => {
    response.json(await listReports(context, staffReportQuerySchema.parse(request.query)));
  });

  router.get('/staff/reports/:id/media/:key', async (request, response) => {
    const { id, key } = mediaParamsSchema.parse(request.params);
    const { bytes, contentType } = await readReportedMedia(context, id, key);
    response.type(contentType).send(bytes);
  });

  router.post('/staff/reports/:id/action', createResolutionHandler('actioned'));
  router.post('/staff/reports/:id/dismiss', createResolutionHandler('dismissed'));
}
