import { within } from '@testing-library/react-native';

import { sampleCardRecords } from '~/dev/samples/sampleRecords';
import {
  addMana,
  button,
  launch,
  launchTracker,
  listedCards,
  listedNames,
  screen,
  tap,
} from '~/test/support/app';
import { HOUR, setUpPhone } from '~/test/support/phone';

function listedSets() {
  const setOf = (name: string) =>
    sampleCardRecords.find((record) => record.card_faces.some((face) => face.name === name))?.set;
  return new Set(listedNames().map(setOf));
}

it('check 3: two blue lists only what two blue can pay for', async () => {
  await launchTracker();
  await addMana('Blue', 'Blue');
  expect(new Set(listedCards().map(({ cost }) => cost))).toEqual(
    new Set([
      'one blue',
      'two blue',
      'two generic',
      'X and one blue',
      'one generic and one blue',
      'one generic and one white or blue',
    ]),
  );
});

it('check 4: one white and one flexible list a card costing {W}{W}', async () => {
  await launchTracker();
  await addMana('White', 'Flexible');
  expect(button('Twin Lanterns, two white, Removal, uncommon')).toBeOnTheScreen();
});

it('check 5: a draft set lists only its own cards, its bonus sheet included', async () => {
  await launchTracker();
  await tap('Environment, Standard', /^Emberfall Crossing/);
  await addMana('Flexible', 'Flexible');
  expect(listedSets()).toEqual(new Set(['efc', 'efr']));
});

it('check 9: a card’s detail shows its rules text, cost, rarity and casting notes', async () => {
  await launchTracker();
  await addMana('Blue', 'Blue', 'Black');
  await tap(/^Papers, Traveller/);

  const detail = within(screen.getByLabelText('Papers, Traveller'));
  expect(detail.getByText('Counter target spell. Scry 1.')).toBeOnTheScreen();
  expect(detail.getByLabelText('one generic and two blue')).toBeOnTheScreen();
  expect(detail.getByText('Uncommon')).toBeOnTheScreen();
  expect(detail.getByText('Needs two blue; the other mana can be anything.')).toBeOnTheScreen();
});

it('check 10: in airplane mode, counters and downloaded sets work with no error', async () => {
  const phone = await setUpPhone(['vae']);
  phone.setOnline(false);
  phone.clock.advance(48 * HOUR);
  await launch(phone);

  await addMana('Blue', 'Blue');
  await tap('Environment, Standard', /^Vaël/);

  expect(listedSets()).toEqual(new Set(['vae']));
  expect(screen.queryByText(/offline|Retry/)).toBeNull();
  expect(phone.cardSource.fetchCards).not.toHaveBeenCalled();
});
