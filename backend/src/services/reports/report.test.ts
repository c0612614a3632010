import { randomUUID } from 'node:crypto';
import type { Report, ReportTargetType } from '@saanjh/contracts/social/reports';
import type { Status } from '@saanjh/contracts/social/statuses';
import type { Test } from 'supertest';
import { describe, expect, it } from 'vitest';
import { drawLandscape } from '../../../dev/illustrations';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { createTestPhotoStatus, createTestStatus } from '../../../dev/testing/testStatuses';
import type { TestUser } from '../../../dev/testing/testUser';
import { createServerPhoto } from '../media/media.service';

const backend = await startTestBackend();
const moderator = await backend.createUser();
backend.context.settings.staffUserIds.push(moderator.id);

function sendReport(
  reporter: TestUser,
  targetType: ReportTargetType,
  targetId: string,
  id: string = randomUUID(),
): Test {
  return reporter.post('/reports', { id, targetType, targetId, reason: 'spam' });
}

async function createReportedStatus(): Promise<{
  author: TestUser;
  reporter: TestUser;
  status: Status;
  report: Report;
}> {
  const [author, reporter] = await Promise.all([backend.createUser(), backend.createUser()]);
  const status = await createTestStatus(author, { text: 'Buy followers', highlighted: true });
  const { body: report } = await sendReport(reporter, 'status', status.id).expect(200);
  return { author, reporter, status, report };
}

describe('POST /reports', () => {
  it('returns 404 for content that the reporter cannot see', async () => {
    const status = await createTestStatus(await backend.createUser());

    expect((await sendReport(await backend.createUser(), 'status', status.id)).status).toBe(404);
  });

  it('rejects the reporter’s own content', async () => {
    const user = await backend.createUser();

    expect((await sendReport(user, 'user', user.id)).status).toBe(400);
  });

  it('keeps one open report per reporter and content', async () => {
    const [reporter, reportedUser] = await Promise.all([backend.createUser(), backend.createUser()]);
    const { body: firstReport } = await sendReport(reporter, 'user', reportedUser.id).expect(200);

    expect((await sendReport(reporter, 'user', reportedUser.id)).body.id).toBe(firstReport.id);
  });

  it('hides a status from its reporter', async () => {
    const { author, reporter } = await createReportedStatus();

    expect((await reporter.get(`/users/${author.id}/highlights`)).body.items).toEqual([]);
  });

  it('refuses the id of another member’s report', async () => {
    const { status, report } = await createReportedStatus();

    expect((await sendReport(await backend.createUser(), 'status', status.id, report.id)).status).toBe(409);
  });

  it('accepts a report on a member who blocked the reporter', async () => {
    const [blocker, reporter] = await Promise.all([backend.createUser(), backend.createUser()]);
    await blocker.put(`/users/${reporter.id}/block`);

    expect((await sendReport(reporter, 'user', blocker.id)).status).toBe(200);
  });
});

describe('staff routes', () => {
  it.each([
    ['get', '/staff/reports'],
    ['get', '/staff/reports/{id}/media/{id}'],
    ['post', '/staff/reports/{id}/action'],
    ['post', '/staff/reports/{id}/dismiss'],
  ] as const)('%s %s returns 403 to a member', async (method, path) => {
    const { reporter, report } = await createReportedStatus();

    expect((await reporter[method](path.replaceAll('{id}', report.id))).status).toBe(403);
  });

  it('list the reported text after its author deleted it', async () => {
    const { author, status, report } = await createReportedStatus();

    await author.delete(`/statuses/${status.id}`);

    const { items } = (await moderator.get('/staff/reports?limit=100')).body;
    expect(items).toContainEqual(expect.objectContaining({ id: report.id, text: 'Buy followers' }));
  });

  it('serve a reported photo', async () => {
    const { id, photo } = await createTestPhotoStatus(await backend.createUser(), { highlighted: true });
    const { body: report } = await sendReport(await backend.createUser(), 'status', id);

    expect((await moderator.get(`/staff/reports/${report.id}/media/${photo.key}`)).type).toBe('image/jpeg');
  });

  it('refuse a photo that is not part of the report', async () => {
    const { author, report } = await createReportedStatus();
    const { photo } = await createTestPhotoStatus(author);

    expect((await moderator.get(`/staff/reports/${report.id}/media/${photo.key}`)).status).toBe(404);
  });
});

describe('an actioned report', () => {
  it('removes a status', async () => {
    const { author, report } = await createReportedStatus();

    await moderator.post(`/staff/reports/${report.id}/action`);

    expect((await author.get('/statuses')).body.items).toEqual([]);
  });

  it('clears the name and bio of a member', async () => {
    const user = await backend.createUser();
    await user.patch('/me', { displayName: 'Free prizes', bio: 'Click here' });
    const { body: report } = await sendReport(await backend.createUser(), 'user', user.id);

    await moderator.post(`/staff/reports/${report.id}/action`);

    expect((await user.get('/me')).body).toMatchObject({ displayName: user.handle, bio: '' });
  });

  it('removes the cleared name of a member from search', async () => {
    const user = await backend.createUser();
    await user.patch('/me', { displayName: 'Lottery winner' });
    const { body: report } = await sendReport(moderator, 'user', user.id);

    await moderator.post(`/staff/reports/${report.id}/action`);

    expect((await moderator.get('/search/people?query=lottery')).body.items).toEqual([]);
  });

  it('deletes an AI image', async () => {
    const user = await backend.createUser();
    const photo = await createServerPhoto(backend.context, user.id, {
      bytes: await drawLandscape('dusk'),
      aiGenerated: true,
    });
    const { body: report } = await sendReport(user, 'ai_image', photo.key);

    await moderator.post(`/staff/reports/${report.id}/action`);

    expect((await fetch(photo.url)).status).toBe(404);
  });

  it('tells the author once, without naming anyone', async () => {
    const { author, report } = await createReportedStatus();

    await moderator.post(`/staff/reports/${report.id}/action`);
    await moderator.post(`/staff/reports/${report.id}/action`);

    expect((await author.get('/activity')).body.items).toMatchObject([
      { kind: 'content_hidden', targetType: 'status', actor: null },
    ]);
  });

  it('tells the other reporters of the same content', async () => {
    const { status, report } = await createReportedStatus();
    const otherReporter = await backend.createUser();
    await sendReport(otherReporter, 'status', status.id);

    await moderator.post(`/staff/reports/${report.id}/action`);

    expect((await otherReporter.get('/activity')).body.items).toMatchObject([{ kind: 'report_actioned' }]);
  });
});

describe('a dismissed report', () => {
  it('is told to the reporter only', async () => {
    const { author, reporter, report } = await createReportedStatus();

    await moderator.post(`/staff/reports/${report.id}/dismiss`);

    expect((await reporter.get('/activity')).body.items).toMatchObject([{ kind: 'report_dismissed' }]);
    expect((await author.get('/activity')).body.items).toEqual([]);
  });

  it('cannot be actioned afterwards', async () => {
    const { report } = await createReportedStatus();

    await moderator.post(`/staff/reports/${report.id}/dismiss`);

    expect((await moderator.post(`/staff/reports/${report.id}/action`)).status).toBe(409);
  });
});
