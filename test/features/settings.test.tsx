import { StatusBar } from 'expo-status-bar';

import { launch, relaunch, screen, tap } from '~/test/support/app';
import { setUpPhone, type Phone } from '~/test/support/phone';

let phone: Phone;
beforeEach(async () => {
  phone = await launch(await setUpPhone(), { url: '/settings' });
});

describe('the dark theme', () => {
  beforeEach(() => tap('Dark'));

  it('colours the text after a restart', async () => {
    await relaunch(phone);
    expect(screen.getByText('Tap in open mana to begin.')).toHaveStyle({
      color: 'rgba(238, 240, 250, 1)',
    });
  });

  it('turns the status bar light', () => {
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });
});

it('stores the analytics opt-out', async () => {
  await tap('Opt out of analytics');
  await relaunch(phone);
  await tap('Settings');
  expect(screen.getByRole('switch', { name: 'Opt out of analytics' })).toBeChecked();
});

it('shows the version', () => {
  expect(screen.getByText('Holdup 1.2.3')).toBeOnTheScreen();
});

it('picks a weight by font family, as Android needs', () => {
  expect(screen.getByText('Appearance')).toHaveStyle({
    fontFamily: 'Inter_700Bold',
    fontWeight: undefined,
  });
});
