import { button, launch, screen, tap } from '~/test/support/app';
import { newPhone } from '~/test/support/phone';

it('check 1: a clean install downloads the cards and opens the Tracker', async () => {
  await launch(newPhone());
  await tap('I understand');
  expect(screen.getByText('Tap in open mana to begin.')).toBeOnTheScreen();
});

it('check 2: a clean install offline offers Retry and no Tracker', async () => {
  const phone = newPhone();
  phone.setOnline(false);
  await launch(phone);
  await tap('I understand');

  expect(screen.getByText('Connect once to download card data')).toBeOnTheScreen();
  expect(button('Retry')).toBeEnabled();
  expect(screen.queryByLabelText('Next Turn')).toBeNull();
});
