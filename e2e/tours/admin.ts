import type { TourContext } from './tour';
import type { StaffRole } from '../../server/src/lib/staff';
import { clickButton } from '../../test/game-pages';
import { createMatchedPair } from '../../test/matches';
import { sendTestMessage } from '../../test/messages';
import { createTestReport } from '../../test/reports';
import { createTestRushSession } from '../../test/rush';
import { signInTestStaff } from '../../test/staff';
import { openAdminConsole } from '../admin-console';
import { getButton, getHeading } from '../controls';

export async function tourAdminConsole({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const { firstUser: maya, secondUser: sam, conversationId } = await createMatchedPair(server);
  const messageId = await sendTestMessage(server, sam, conversationId, "I'm 16");
  await createTestReport(maya, sam, { reason: 'underage', text: 'He said so', conversationId, messageId });
  await createTestRushSession(server);
  const sessionId = await createTestRushSession(server, { startsInMinutes: 120 });
  const page = await openAdminConsole(openApp);

  async function inspectPages(role: StaffRole, paths: string[]): Promise<void> {
    const { cookies } = await signInTestStaff(server, role);
    await page.context().addCookies([...cookies].map(([name, value]) => ({ name, value, url: server.url })));
    for (const path of paths) {
      await page.goto(`/admin${path}`);
      await inspectScreen(await page.title(), page.getByRole('banner'));
    }
  }

  await inspectScreen('Staff sign-in', getHeading(page, 'Staff sign-in'));
  await page.getByLabel('Email address').fill('moderator@charmade.test');
  await clickButton(page, 'Send me a code');
  await inspectScreen('Staff code', getHeading(page, 'Check your email'));
  await inspectPages('moderator', [`/members/${sam.id}`]);
  await clickButton(page, 'Ban');
  await inspectScreen('Staff confirmation', getButton(page, 'Go back'));
  await inspectPages('moderator', ['/reports']);
  await page.getByLabel('Find a member').fill('nobody@charmade.test');
  await clickButton(page, 'Find');
  await inspectScreen('Member search', getHeading(page, 'Find a member'));
  // A scheduler may not read reports, so the last path shows the error page.
  await inspectPages('scheduler', ['/rush', `/rush/${sessionId}`, '/reports']);
}
