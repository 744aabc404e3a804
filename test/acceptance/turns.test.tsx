import { addMana, button, launchTracker, screen, tap } from '~/test/support/app';

beforeEach(() => launchTracker());

it('check 6: three Undos take three blue back to none, and disable Undo', async () => {
  await addMana('Blue', 'Blue', 'Blue');
  await tap('Undo', 'Undo', 'Undo');
  expect(button('Blue, 0')).toBeOnTheScreen();
  expect(button('Undo')).toBeDisabled();
});

it.each(['Colourless', 'Flexible', 'Blue'])(
  'check 7: two white and two %s on three turns of four give a hint',
  async (other) => {
    await addMana('White', 'White', other, other);
    await tap('Next Turn', 'Next Turn', 'Next Turn', 'Clear');
    await addMana('Green', 'Green', 'Green', 'Green');
    await tap('Next Turn');
    expect(screen.getByText('Could cast 2WW on 3 of the last 4 turns.')).toBeOnTheScreen();
  },
);

it('check 8: two snapshots give no hint', async () => {
  await addMana('Blue', 'Blue');
  await tap('Next Turn', 'Next Turn');
  expect(button('Turn 3')).toBeOnTheScreen();
  expect(screen.queryByText(/^Could cast/)).toBeNull();
});
