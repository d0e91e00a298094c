import { describe, expect, it, vi } from 'vitest';

import { startSmtpInbox } from '../../../dev/smtp-inbox';
import { findTablesContaining } from '../../../test/database-search';
import { sendRequest } from '../../../test/http';
import { startPeerServer } from '../../../test/peer-server';
import { setUpTestServer } from '../../../test/server-suite';
import { requestSignInCode, signInByEmail } from '../../../test/sessions';
import { createTestUser } from '../../../test/users';

const EMAIL = 'ana.silva@example.com';

const server = await setUpTestServer();

const requestCode = (email: string, target = server) => sendRequest(target, 'POST', '/auth/codes', { body: { email } });
const submitCode = (code: string, email = EMAIL) =>
  sendRequest(server, 'POST', '/auth/sessions', { body: { email, code } });

/** Injects the request, so that it has another source address than the loopback's. */
async function submitCodeFromOtherNetwork(code: string) {
  const request = { method: 'POST', url: '/v1/auth/sessions', body: { email: EMAIL, code } } as const;
  const response = await server.app.inject({ ...request, remoteAddress: '203.0.113.7' });
  return { status: response.statusCode, body: response.json() };
}

function submitWrongCodes(code: string, attemptCount: number, submit = submitCode) {
  const wrongCode = code === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => submit(wrongCode)));
}

async function startServerWithoutSmtp() {
  const stoppedInbox = await startSmtpInbox();
  await stoppedInbox.stop();
  return startPeerServer(server, { smtpUrl: stoppedInbox.url });
}

describe('POST /auth/codes', () => {
  it('mails the code in the subject, the text and the HTML', async () => {
    const code = await requestSignInCode(server, EMAIL);

    expect(server.inbox.mails).toMatchObject([
      {
        subject: `${code} is your Charmade code`,
        text: expect.stringContaining(`Your Charmade code is ${code}`),
        html: expect.stringContaining(`>${code}<`),
      },
    ]);
  });

  it('answers the same for a new, a known and a banned address', async () => {
    const knownUser = await createTestUser(server, { hasProfile: false });
    const bannedUser = await createTestUser(server, { hasProfile: false, status: 'banned' });

    const replies = await Promise.all([EMAIL, knownUser.email, bannedUser.email].map((email) => requestCode(email)));

    expect(replies).toEqual(Array(3).fill({ status: 200, body: {} }));
  });

  it('sends one address 5 codes, of 8 asked for at once from two processes', async () => {
    const servers = [server, await startPeerServer(server)];

    const replies = await Promise.all(Array.from({ length: 8 }, (_, index) => requestCode(EMAIL, servers[index % 2])));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429, 429]);
  });

  it.each([
    [3599, 429],
    [3600, 200],
  ])('answers a sixth request after %i s with %i', async (elapsedSeconds, expectedStatus) => {
    await Promise.all(Array.from({ length: 5 }, () => requestCode(EMAIL)));
    server.clock.advanceSeconds(elapsedSeconds);

    expect((await requestCode(EMAIL)).status).toBe(expectedStatus);
  });

  it('sends one IP address 300 codes an hour', async () => {
    await requestCode(EMAIL);
    await server.queryRows(
      `INSERT INTO sign_in_codes (recipient_hash, ip_address_hash, code_hash, created_at)
       SELECT recipient_hash, ip_address_hash, code_hash, created_at FROM sign_in_codes, generate_series(1, 298)`,
    );

    const replies = [await requestCode('sam@example.com'), await requestCode('noor@example.com')];

    expect(replies).toMatchObject([
      { status: 200 },
      { status: 429, body: { message: expect.stringContaining('300 codes an hour') } },
    ]);
  });

  it('says so when SMTP fails', async () => {
    const reply = await requestCode(EMAIL, await startServerWithoutSmtp());

    expect(reply).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
  });

  it('keeps the previous code valid when SMTP fails', async () => {
    const code = await requestSignInCode(server, EMAIL);

    await requestCode(EMAIL, await startServerWithoutSmtp());

    expect((await submitCode(code)).status).toBe(200);
  });
});

describe('POST /auth/sessions', () => {
  it('gives one account to an address typed with capitals and spaces', async () => {
    await requestCode(' Ana.Silva@Example.com ');
    await submitCode(server.inbox.getLatestCode(EMAIL), ' Ana.Silva@Example.com ');

    await signInByEmail(server, EMAIL);

    const rows = await server.queryRows(
      'SELECT auth_id, (SELECT count(*)::int FROM sessions) AS "sessionCount" FROM users',
    );
    expect(rows).toEqual([{ auth_id: 'ana.silva@example.com', sessionCount: 2 }]);
  });

  it('accepts a code pasted with a space', async () => {
    const code = await requestSignInCode(server, EMAIL);

    expect((await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  it('answers a wrong code with a 400', async () => {
    const replies = await submitWrongCodes(await requestSignInCode(server, EMAIL), 1);

    expect(replies).toMatchObject([{ status: 400, body: { code: 'wrong_code' } }]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong tries with %i', async (attemptCount, expectedStatus) => {
    const code = await requestSignInCode(server, EMAIL);
    await submitWrongCodes(code, attemptCount);

    expect((await submitCode(code)).status).toBe(expectedStatus);
  });

  it.each([
    [599, 200],
    [600, 400],
  ])('answers a code that is %i s old with %i', async (elapsedSeconds, expectedStatus) => {
    const code = await requestSignInCode(server, EMAIL);
    server.clock.advanceSeconds(elapsedSeconds);

    expect((await submitCode(code)).status).toBe(expectedStatus);
  });

  it('accepts a code once, of three concurrent submissions', async () => {
    const code = await requestSignInCode(server, EMAIL);

    const replies = await Promise.all([submitCode(code), submitCode(code), submitCode(code)]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('accepts a code after later ones have used up the hourly limit', async () => {
    const code = await requestSignInCode(server, EMAIL);
    await Promise.all(Array.from({ length: 5 }, () => requestCode(EMAIL)));

    expect((await submitCode(code)).status).toBe(200);
  });

  it('counts a wrong try against every valid code', async () => {
    const earlierCode = await requestSignInCode(server, EMAIL);
    const laterCode = await requestSignInCode(server, EMAIL);

    await submitWrongCodes(laterCode, 5);

    expect([await submitCode(earlierCode), await submitCode(laterCode)]).toMatchObject([
      { status: 400 },
      { status: 400 },
    ]);
  });

  it('gives a new code five tries after an earlier one is void', async () => {
    await submitWrongCodes(await requestSignInCode(server, EMAIL), 5);
    const code = await requestSignInCode(server, EMAIL);
    await submitWrongCodes(code, 4);

    expect((await submitCode(code)).status).toBe(200);
  });

  it('accepts a code from the network that requested it, after 10 wrong tries from another', async () => {
    const code = await requestSignInCode(server, EMAIL);
    await submitWrongCodes(code, 10, submitCodeFromOtherNetwork);

    expect((await submitCode(code)).status).toBe(200);
  });

  it('voids a code after five wrong tries from two networks together', async () => {
    const code = await requestSignInCode(server, EMAIL);
    await submitWrongCodes(code, 4, submitCodeFromOtherNetwork);

    const replies = [...(await submitWrongCodes(code, 1)), await submitCode(code)];

    expect(replies.map(({ body }) => body.code)).toEqual(['code_voided', 'code_expired']);
  });

  it.each([
    [3, 200],
    [4, 400],
  ])("answers another network's right code after %i wrong tries with %i", async (attemptCount, expectedStatus) => {
    const code = await requestSignInCode(server, EMAIL);
    await submitWrongCodes(code, attemptCount, submitCodeFromOtherNetwork);

    expect((await submitCodeFromOtherNetwork(code)).status).toBe(expectedStatus);
  });

  it('refuses a code while its mail is still being sent', async () => {
    let status = 0;
    vi.spyOn(server.context.mailer, 'sendMail').mockImplementationOnce(async ({ subject }) => {
      status = (await submitCode(subject.slice(0, 6))).status;
    });

    await requestCode(EMAIL);

    expect(status).toBe(400);
  });

  it('refuses a code once a later one has been used', async () => {
    const earlierCode = await requestSignInCode(server, EMAIL);
    await signInByEmail(server, EMAIL);

    expect((await submitCode(earlierCode)).status).toBe(400);
  });

  it('refuses a code that was sent to another address', async () => {
    const code = await requestSignInCode(server, 'sam@example.com');

    expect((await submitCode(code)).status).toBe(400);
  });

  it('stores neither the refresh token nor the IP address', async () => {
    const { refreshToken } = await signInByEmail(server, EMAIL);

    expect(await findTablesContaining(server, [refreshToken, '127.0.0.1'])).toEqual([]);
  });
});
