import { submitGuess } from '../../test/game-pages';
import { advanceGameClock } from '../../test/games';
import { expect, test } from '../fixtures';
import { createGameInPhase } from '../games';

test('" Titanic! " with 30 seconds left is correct and earns 15 points', async ({ server, openApp }) => {
  const { sam, path } = await createGameInPhase(server, 'acting');
  await advanceGameClock(server, 30);
  const page = await openApp(sam, { path });

  await submitGuess(page, ' Titanic! ');

  await expect(page.getByText('Correct, with 30 seconds left')).toBeVisible();
  await expect(page.getByText('+15 points each')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Shared score' })).toHaveAttribute('aria-valuenow', '15');
});
