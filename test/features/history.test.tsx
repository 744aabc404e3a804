import { addMana, button, launchTracker, screen, tap } from '~/test/support/app';

const turnRows = () =>
  screen.getAllByLabelText(/^Turn \d+, /).map(({ props }) => props['aria-label']);

beforeEach(() => launchTracker('efc'));

it('says how to begin when there are no turns', async () => {
  await tap('Turn 1');
  expect(screen.getByText('No turns yet.')).toBeOnTheScreen();
});

it('lists turns newest first, with their mana and castable count', async () => {
  await addMana('Red');
  await tap('Next Turn', 'Clear', 'Next Turn', 'Turn 3');
  expect(turnRows()).toEqual(['Turn 2, Tapped out, 0 castable', 'Turn 1, 1 Red, 3 castable']);
});

it('scores the turns afresh in another environment', async () => {
  await addMana('Blue');
  await tap('Next Turn', 'Environment, Standard', /^Emberfall Crossing/, 'Turn 2');
  expect(turnRows()).toEqual(['Turn 1, 1 Blue, 2 castable']);
});

it('marks the turns behind the hint', async () => {
  await tap('Next Turn');
  await addMana('Blue', 'Blue');
  await tap('Next Turn', 'Next Turn', 'Next Turn', 'Turn 5');
  expect(turnRows().map((row) => row.endsWith('UU open'))).toEqual([true, true, true, false]);
});

describe('End Session', () => {
  beforeEach(async () => {
    await addMana('Red');
    await tap('Next Turn', 'Turn 2', 'End Session');
  });

  it('changes nothing if the player keeps playing', async () => {
    await tap('Keep playing');
    expect(turnRows()).toHaveLength(1);
  });

  it('returns to a fresh Tracker once confirmed', async () => {
    await tap('End and start afresh');
    expect(button('Turn 1')).toBeOnTheScreen();
    expect(button('Red, 0')).toBeOnTheScreen();
  });
});
