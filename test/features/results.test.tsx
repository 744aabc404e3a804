import { within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Modal } from 'react-native';

import {
  addMana,
  button,
  fireEvent,
  launchTracker,
  layOutSheet,
  listedCards,
  screen,
  tap,
  wait,
} from '~/test/support/app';

beforeEach(() => launchTracker('efc'));

const removalRows = () => listedCards().filter(({ kind }) => kind === 'Removal');

describe('a long section', () => {
  beforeEach(() => addMana('Flexible', 'Flexible'));

  it('shows eight cards', () => {
    expect(removalRows()).toHaveLength(8);
  });

  it('shows the rest on "Show all"', async () => {
    await tap('Show all (14), Removal');
    expect(removalRows()).toHaveLength(14);
  });

  it('folds back', async () => {
    await tap('Show all (14), Removal', 'Show fewer, Removal');
    expect(removalRows()).toHaveLength(8);
  });

  it('stays open while the counters change', async () => {
    await tap('Show all (14), Removal');
    await addMana('Red');
    expect(button('Show fewer, Removal')).toBeExpanded();
  });
});

it('shows, on request, what a tapped-out opponent could still play', async () => {
  await tap('Tapped out? See what needs no mana', 'Also possible (1), Flash Threat');
  expect(listedCards()).toMatchObject([{ name: 'Raise the Ferrymen', cost: 'no mana' }]);
});

it('leaves out empty sections', async () => {
  await addMana('Red');
  expect(screen.queryByRole('heading', { name: /^Counterspell/ })).toBeNull();
});

describe('"Also possible"', () => {
  beforeEach(() => addMana('Colourless'));

  it('stands under "Nothing castable with this mana." when there is no sure row', () => {
    expect(screen.getByText('Nothing castable with this mana.')).toBeOnTheScreen();
  });

  it('is tallied with a plus', () => {
    expect(within(button(/^Flash Threat, 0 castable/)).getByText('+1')).toBeOnTheScreen();
  });

  it('starts closed in Standard', () => {
    expect(button('Also possible (1), Flash Threat')).toBeCollapsed();
  });

  it('starts open in a draft set, with each card’s condition', async () => {
    await tap('Environment, Standard', /^Emberfall Crossing/);
    expect(screen.getByText(/^Convoke: their untapped creatures/)).toBeOnTheScreen();
  });
});

describe('a tile', () => {
  beforeEach(async () => {
    await addMana('White', 'White');
    await tap('Grid');
  });

  const tile = (name: RegExp) => within(screen.getByLabelText(name));

  it('asks for its picture with our User-Agent', () => {
    expect(tile(/^Twin Lanterns/).UNSAFE_getByType(Image).props.source.headers).toEqual({
      'User-Agent': 'Holdup/1.2.3',
    });
  });

  it('is text until its picture has loaded', () => {
    const lanterns = tile(/^Twin Lanterns/);
    expect(lanterns.getByText(/^Exile target creature/)).toBeOnTheScreen();
    fireEvent(lanterns.UNSAFE_getByType(Image), 'load');
    expect(lanterns.queryByText(/^Exile target creature/)).toBeNull();
  });

  it('goes back to text if its picture can no longer load', () => {
    const toll = tile(/^Toll of Dawn/);
    fireEvent(toll.UNSAFE_getByType(Image), 'load');
    fireEvent(toll.UNSAFE_getByType(Image), 'error');
    expect(toll.getByText('Destroy target attacking creature.')).toBeOnTheScreen();
  });

  it('keeps a condition as a caption under the picture', async () => {
    await tap('Also possible (1), Removal');
    const napping = tile(/^Caught Napping/);
    fireEvent(napping.UNSAFE_getByType(Image), 'load');
    expect(napping.getByText(/less if it targets a tapped creature/)).toBeOnTheScreen();
  });
});

describe('Card Detail', () => {
  beforeEach(async () => {
    await addMana('Blue', 'Blue');
    await tap(/^Lure Away/);
    await layOutSheet();
  });

  it('shows the card’s other face', () => {
    expect(screen.getByText('Lantern Eel')).toBeOnTheScreen();
  });

  it('closes by its Close button', async () => {
    await tap('Close');
    await wait(3000);
    expect(screen.queryByText('Casting notes')).toBeNull();
  });

  it('closes by Android’s back button', async () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await wait(3000);
    expect(screen.queryByText('Casting notes')).toBeNull();
  });
});
