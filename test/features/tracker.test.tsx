import { AccessibilityInfo } from 'react-native';

import {
  act,
  addMana,
  button,
  fireEvent,
  launchTracker,
  listedNames,
  relaunch,
  screen,
  tap,
} from '~/test/support/app';
import type { Phone } from '~/test/support/phone';

let phone: Phone;
beforeEach(async () => {
  phone = await launchTracker();
});

describe('a counter', () => {
  it('gives a light haptic', async () => {
    await addMana('Blue');
    expect(phone.services.haptics.light).toHaveBeenCalledTimes(1);
  });

  it('answers − at zero with the soft haptic alone', async () => {
    await tap('Remove one Blue');
    expect(phone.services.haptics.soft).toHaveBeenCalledTimes(1);
    expect(phone.services.haptics.light).not.toHaveBeenCalled();
  });

  it('counts every tap, even several before a redraw', async () => {
    const blue = button('Blue, 0');
    await act(async () => [1, 2, 3].forEach(() => fireEvent.press(blue)));
    expect(button('Blue, 3')).toBeOnTheScreen();
  });

  it('is at least 44 points each way', () => {
    expect(button('Remove one Blue')).toHaveStyle({ minHeight: 44, minWidth: 44 });
  });
});

it('pays with a dual land that is turned on in the sheet', async () => {
  await addMana('White');
  await tap('Duals', 'White-Blue', 'Done');
  expect(listedNames()).toEqual(expect.arrayContaining(['Twin Lanterns', 'Not This Way']));
});

describe('the hint', () => {
  beforeEach(async () => {
    await addMana('Blue', 'Blue');
    await tap('Next Turn', 'Next Turn', 'Next Turn');
  });

  it('is announced', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Could cast UU on 3 of the last 3 turns.',
    );
  });

  it('goes when the turn that caused it is undone', async () => {
    await tap('Undo');
    expect(screen.queryByText(/^Could cast/)).toBeNull();
  });

  it('opens the cards that were held up, whatever is open now', async () => {
    await tap('Clear', /^Could cast UU/);
    expect(listedNames()).toContain('Drown Out');
  });
});

it('has the same game after a restart', async () => {
  await addMana('Red');
  await tap('Next Turn');
  await relaunch(phone);
  expect(button('Red, 1')).toBeOnTheScreen();
  expect(button('Turn 2')).toBeOnTheScreen();
});

it('says so when the game cannot be saved', async () => {
  jest.spyOn(phone.services.keyValues, 'setItem').mockRejectedValue(new Error('Full'));
  await addMana('Red');
  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
});

it('keeps the screen awake only while it is in front', async () => {
  expect(phone.services.display.keepAwake).toHaveBeenCalledTimes(1);
  await tap('Settings');
  expect(phone.letSleep).toHaveBeenCalledTimes(1);
});
