import { FREE_LIKES_PER_DAY } from '@charmade/contract/likes';

import { LONGEST_PROFILE, type TourContext } from './tour';
import { createTestCandidates, sendTestLike, setUsedLikeCount } from '../../test/discovery';
import { clickButton } from '../../test/game-pages';
import { createTestUser } from '../../test/users';
import { closeSheet, getButton, getHeading, openTab } from '../controls';

export async function tourDiscovery({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const user = await createTestUser(server, { interests: ['Film'] });
  await createTestCandidates(server, 3, { photoCount: 1 });
  await sendTestLike(await createTestUser(server, LONGEST_PROFILE), user);
  const page = await openApp(user);

  await inspectScreen('Swipe', page.getByTestId('top-card'));
  await openTab(page, 'Sparks');
  await inspectScreen('Sparks', getButton(page, 'See names with Gold'));
  await openTab(page, 'Browse');
  const tile = page.getByRole('button', { name: LONGEST_PROFILE.displayName });
  await inspectScreen('Browse', tile);
  await tile.click();
  await inspectScreen('Member profile', getHeading(page, /^Interests/));
  await clickButton(page, 'Like');
  await inspectScreen('Match', getHeading(page, "It's a match"));
  await clickButton(page, 'Close');

  await setUsedLikeCount(server, user, FREE_LIKES_PER_DAY);
  await openTab(page, 'Swipe');
  await clickButton(page, 'Like');
  await inspectScreen('Like limit', getHeading(page, "You're out of likes"));
  await closeSheet(page, 'Get Gold');
  await inspectScreen('Gold', getButton(page, /^Get Gold for/));
  await clickButton(page, /^Get Gold for/);
  await inspectScreen('Gold owned', getHeading(page, 'You have Gold'));
  await clickButton(page, 'Back');
  await sendTestLike(await createTestUser(server, LONGEST_PROFILE), user);
  await openTab(page, 'Sparks');
  await inspectScreen('Sparks with Gold', getButton(page, /Open profile$/));
}
