import { within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { addMana, launch, screen, tap } from '~/test/support/app';
import { setUpPhone } from '~/test/support/phone';

describe('check 12: in dark mode at the largest text', () => {
  beforeEach(async () => {
    await launch(await setUpPhone(), { fontScale: 3.1, width: 320 });
    await tap('Settings', 'Dark', 'Back');
    await addMana('Blue', 'Blue');
  });

  it('every counter is read with its name and count', () => {
    expect(
      screen
        .getAllByRole('button', { name: /^\w+, \d+$/ })
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual([
      'White, 0',
      'Blue, 2',
      'Black, 0',
      'Red, 0',
      'Green, 0',
      'Colourless, 0',
      'Flexible, 0',
    ]);
  });

  it('a count is drawn in the dark theme’s ink', () => {
    expect(within(screen.getByLabelText('Blue, 2')).getByText('2')).toHaveStyle({
      color: 'rgba(238, 240, 250, 1)',
    });
  });

  it('every counter scrolls with the screen', () => {
    const scrolling = within(screen.UNSAFE_getByType(ScrollView));
    expect(scrolling.getAllByRole('button', { name: /^Remove one / })).toHaveLength(7);
  });
});
