import { fireEvent, screen } from '@testing-library/react-native';

// In fake time, and longer than a `DelayedButton` stays disabled.
const ENABLED_TIMEOUT_MS = 3_000;

export async function pressButton(name: string): Promise<void> {
  fireEvent.press(
    await screen.findByRole('button', { name, busy: false, disabled: false }, { timeout: ENABLED_TIMEOUT_MS }),
  );
}
