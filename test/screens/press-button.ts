import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, busy: false }));
}
