import { randomUUID } from 'node:crypto';

import { secondsInDay } from 'date-fns/constants';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createTestGame } from '../../../test/games';
import { sendAcceptedInvite, sendHelloText, startStrangerHello } from '../../../test/hellos';
import { createMatchedPair, createTestMatch, type MatchedPair } from '../../../test/matches';
import { sendTestMessage } from '../../../test/messages';
import { countStoredPhotos, uploadTestPhoto } from '../../../test/photos';
import { createTestReport } from '../../../test/reports';
import { setUpTestServer } from '../../../test/server-suite';
import { signInTestStaff } from '../../../test/staff';
import { createTestUser } from '../../../test/users';
import { listReportsAgainst } from '../repositories/reports';

const server = await setUpTestServer();

const listReports = (target: { id: string }) => listReportsAgainst(server.context.pool, target.id);

async function getEvidence(target: { id: string }) {
  const [report] = await listReports(target);
  return report?.evidence;
}

describe('POST /reports', () => {
  it('stores one open report when the request is repeated', async () => {
    const { firstUser: maya, secondUser: sam } = await createMatchedPair(server);
    const fields = { id: randomUUID(), reason: 'scam', text: ' Asked for money ' } as const;

    await Promise.all([createTestReport(maya, sam, fields), createTestReport(maya, sam, fields)]);

    expect(await listReports(sam)).toMatchObject([
      { reporterId: maya.id, reason: 'scam', text: 'Asked for money', state: 'open' },
    ]);
  });

  it.each([
    ['500 emoji', { text: '😠'.repeat(500) }, 200],
    ['a blank note', { text: '  ' }, 200],
    ['501 characters', { text: 'x'.repeat(501) }, 400],
    ['an unknown reason', { reason: 'rude' }, 400],
    ['an unknown target', { targetId: randomUUID() }, 404],
  ])('answers %s', async (_description, fields, expectedStatus) => {
    const { firstUser: maya, secondUser: sam } = await createMatchedPair(server);

    const reply = await maya.sendRequest('POST', '/reports', { targetId: sam.id, reason: 'other', ...fields });

    expect(reply.status).toBe(expectedStatus);
  });

  it("refuses the reporter's own id", async () => {
    const user = await createTestUser(server);

    await expect(createTestReport(user, user)).rejects.toThrow('400 invalid_input');
  });

  it.each([
    [secondsInDay - 1, 429],
    [secondsInDay, 200],
  ])('answers a 21st report after %i s with %i', async (seconds, expectedStatus) => {
    const reporter = await createTestUser(server);
    const target = await createTestUser(server, { photoCount: 0 });
    for (let count = 0; count < 20; count++) await createTestReport(reporter, target);
    await server.advanceClock(seconds);

    const reply = await reporter.sendRequest('POST', '/reports', { targetId: target.id, reason: 'other' });

    expect(reply.status).toBe(expectedStatus);
  });
});

describe('evidence', () => {
  it('marks the reported message among those around it, after the target has blocked the reporter', async () => {
    const { firstUser: maya, secondUser: sam, conversationId } = await createMatchedPair(server);
    await sendTestMessage(server, maya, conversationId, 'Hi');
    const messageId = await sendTestMessage(server, sam, conversationId, 'Send money');
    await sendTestMessage(server, maya, conversationId, 'No');
    await sam.sendRequest('PUT', `/blocks/${maya.id}`);

    await createTestReport(maya, sam, { conversationId, messageId });

    expect((await getEvidence(sam))?.chatMessages).toMatchObject([
      { body: 'Hi', isFromTarget: false, isReported: false },
      { body: 'Send money', isFromTarget: true, isReported: true },
      { body: 'No', isFromTarget: false, isReported: false },
    ]);
  });

  it('holds the messages of a target who has deleted their account', async () => {
    const { firstUser: maya, secondUser: sam, conversationId } = await createMatchedPair(server);
    await sendTestMessage(server, sam, conversationId, 'Send money');
    await sam.sendRequest('DELETE', '/me');

    await createTestReport(maya, sam, { conversationId });

    expect(await getEvidence(sam)).toMatchObject({ profile: null, chatMessages: [{ body: 'Send money' }] });
  });

  it("keeps the profile and the target's photos after a deletion", async () => {
    const { firstUser: maya, secondUser: sam, conversationId } = await createMatchedPair(server);
    await sendTestMessage(server, sam, conversationId, { photoId: (await uploadTestPhoto(sam)).id });
    await createTestReport(maya, sam, { conversationId });
    const moderator = await signInTestStaff(server, 'moderator');

    await sam.sendRequest('DELETE', '/me');

    const { html } = await moderator.getPage(`/members/${sam.id}`);
    const photoPaths = html.match(/(?<=src="\/admin)[^"]+/g) ?? [];
    expect(html).toContain('<bdi>Sam</bdi>');
    expect(await Promise.all(photoPaths.map(moderator.getPage))).toMatchObject([{ status: 200 }, { status: 200 }]);
  });

  it("does not keep the reporter's own photos", async () => {
    const { firstUser: maya, secondUser: sam, conversationId } = await createMatchedPair(server);
    await sendTestMessage(server, maya, conversationId, { photoId: (await uploadTestPhoto(maya)).id });

    await createTestReport(maya, sam, { conversationId });

    expect((await getEvidence(sam))?.chatMessages).toMatchObject([{ photoId: null }]);
  });

  it('holds the guesses of a game that the target has left', async () => {
    const { firstUser: maya, secondUser: sam, conversationId } = await createMatchedPair(server);
    const game = await createTestGame(server, [maya, sam], { conversationId });
    await game.playUntil('acting');
    await game.performAction(sam, { type: 'guess', roundNumber: 1, text: 'an insult' });
    await game.performAction(sam, { type: 'leave' });

    await createTestReport(maya, sam, { gameId: game.id });

    expect((await getEvidence(sam))?.guesses).toEqual([{ isFromTarget: true, roundNumber: 1, text: 'an insult' }]);
  });

  it('holds the messages of a Hello that a block has closed', async () => {
    const { firstUser: maya, secondUser: sam, secondSocket, helloId } = await startStrangerHello(server);
    await sendHelloText(secondSocket, helloId, 'Send money');
    await sam.sendRequest('PUT', `/blocks/${maya.id}`);

    await createTestReport(maya, sam, { helloId });

    expect((await getEvidence(sam))?.helloMessages).toMatchObject([{ body: 'Send money', isFromTarget: true }]);
  });

  it('holds the Hello that a reported game replaced', async () => {
    const { firstUser: maya, secondUser: sam, secondSocket, helloId } = await startStrangerHello(server);
    await sendHelloText(secondSocket, helloId, 'Send money');
    const { gameId } = await sendAcceptedInvite(maya, sam, { kind: 'game', helloId });

    await createTestReport(maya, sam, { gameId });

    expect((await getEvidence(sam))?.helloMessages).toMatchObject([{ body: 'Send money' }]);
  });

  it.each<[string, (pair: MatchedPair) => Promise<string>]>([
    ['conversationId', async ({ conversationId }) => conversationId],
    ['gameId', async ({ firstUser, secondUser }) => (await createTestGame(server, [firstUser, secondUser])).id],
    [
      'helloId',
      async ({ firstUser, secondUser, conversationId }) =>
        (await sendAcceptedInvite(firstUser, secondUser, { kind: 'hello', conversationId })).helloId,
    ],
  ])('refuses a %s that the target shared with someone else', async (fieldName, createSubject) => {
    const pair = await createMatchedPair(server);
    const subject = { [fieldName]: await createSubject(pair) };
    const reporter = await createTestUser(server);

    await expect(createTestReport(reporter, pair.secondUser, subject)).rejects.toThrow('404 not_found');
  });

  it('refuses a messageId of another conversation', async () => {
    const { secondUser: sam, conversationId: otherConversationId } = await createMatchedPair(server);
    const messageId = await sendTestMessage(server, sam, otherConversationId, 'Private');
    const reporter = await createTestUser(server);
    const conversationId = await createTestMatch(server, reporter, sam);

    await expect(createTestReport(reporter, sam, { conversationId, messageId })).rejects.toThrow('404 not_found');
  });
});

describe('the copy of an evidence photo', () => {
  function runAfterPhotoCopy(callback: () => Promise<unknown>): void {
    const { photoStore } = server.context;
    const { copyPhoto } = photoStore;
    const copySpy = vi.spyOn(photoStore, 'copyPhoto').mockImplementation(async (sourceId, copyId) => {
      await copyPhoto(sourceId, copyId);
      await callback();
    });
    onTestFinished(() => copySpy.mockRestore());
  }

  async function countFilesAfterCleanup(): Promise<number> {
    server.clock.advanceSeconds(600);
    await server.runCleanupJobs();
    return (await countStoredPhotos(server)).fileCount;
  }

  it('is complete before the report commits', async () => {
    const { firstUser: maya, secondUser: sam } = await createMatchedPair(server);
    const reportCounts: number[] = [];
    runAfterPhotoCopy(async () => reportCounts.push((await listReports(sam)).length));

    await createTestReport(maya, sam);

    expect(reportCounts).toEqual([0]);
  });

  it('stays when the report commits', async () => {
    const { firstUser: maya, secondUser: sam } = await createMatchedPair(server);

    await createTestReport(maya, sam);

    expect(await countFilesAfterCleanup()).toBe(6);
  });

  it('is deleted when the connection drops before the commit', async () => {
    const { firstUser: maya, secondUser: sam } = await createMatchedPair(server);
    runAfterPhotoCopy(() =>
      server.queryRows(
        `SELECT pg_terminate_backend(pid, 1000) FROM pg_stat_activity
         WHERE datname = current_database() AND state = 'idle in transaction'`,
      ),
    );

    await maya.sendRequest('POST', '/reports', { targetId: sam.id, reason: 'scam' });

    expect(await countFilesAfterCleanup()).toBe(4);
  });
});

describe('evidence cleanup', () => {
  it.each([
    { state: 'open', days: 365, expectedText: 'Rude', expectedFileCount: 4 },
    { state: 'dismissed', days: 89, expectedText: 'Rude', expectedFileCount: 4 },
    { state: 'dismissed', days: 90, expectedText: null, expectedFileCount: 2 },
  ])('leaves the note $expectedText of a report that has been $state for $days days', async (testCase) => {
    const { state, days, expectedText, expectedFileCount } = testCase;
    const target = await createTestUser(server);
    const reportId = await createTestReport(await createTestUser(server, { photoCount: 0 }), target, { text: 'Rude' });
    const moderator = await signInTestStaff(server, 'moderator');
    if (state !== 'open') await moderator.submitForm(`/reports/${reportId}/resolution`, { state });
    await server.advanceClock(days * secondsInDay);

    await server.runCleanupJobs();

    expect(await listReports(target)).toMatchObject([
      { text: expectedText, evidence: expectedText && expect.anything() },
    ]);
    expect(await countStoredPhotos(server)).toMatchObject({ fileCount: expectedFileCount });
  });
});
