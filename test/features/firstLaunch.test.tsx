import { act, button, launch, screen, tap, wait } from '~/test/support/app';
import { newPhone, setUpPhone, type Phone } from '~/test/support/phone';

let phone: Phone;
beforeEach(() => {
  phone = newPhone();
});

it('shows both notices', async () => {
  await launch(phone);
  expect(screen.getByText(/Not for sanctioned tournaments/)).toBeOnTheScreen();
  expect(screen.getByText(/unofficial Fan Content.*Scryfall/)).toBeOnTheScreen();
});

it('shows real progress while the player reads', async () => {
  phone.holdNextDownload();
  await launch(phone);
  expect(screen.getByText('25 of 75 cards')).toBeOnTheScreen();
});

it('keeps the Tracker back until the cards are in', async () => {
  const finish = phone.holdNextDownload();
  await launch(phone);
  await tap('I understand');
  expect(screen.queryByLabelText('Next Turn')).toBeNull();

  finish();
  await wait();
  expect(button('Next Turn')).toBeOnTheScreen();
});

it.each(['/', '/settings', '/history', '/environment', '/pattern', '/nowhere'])(
  'is where a link to %s lands until the notice is accepted',
  async (url) => {
    await launch(phone, { url });
    expect(button('I understand')).toBeOnTheScreen();
  },
);

it('recovers from a failed download on Retry', async () => {
  phone.failNextDownload({ reason: 'timeout' });
  await launch(phone);
  await tap('Retry');
  expect(screen.getByText(/Cards are ready/)).toBeOnTheScreen();
});

it('starts by itself when the phone comes online', async () => {
  phone.setOnline(false);
  await launch(phone);
  act(() => phone.setOnline(true));
  await wait();
  expect(screen.getByText(/Cards are ready/)).toBeOnTheScreen();
});

it('says why it is back when the only card file is lost', async () => {
  phone = await setUpPhone();
  phone.files.clear();
  phone.setOnline(false);
  await launch(phone);
  expect(screen.getByText(/missing or damaged/)).toBeOnTheScreen();
});
