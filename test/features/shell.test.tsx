import { button, launch, screen, tap } from '~/test/support/app';
import { setUpPhone } from '~/test/support/phone';

it('lands an unknown link on the Tracker', async () => {
  await launch(await setUpPhone(), { url: '/no/such/page' });
  expect(button('Next Turn')).toBeOnTheScreen();
});

it('loses nothing when storage fails to answer once', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await setUpPhone();
  jest.spyOn(phone.services.keyValues, 'getItem').mockRejectedValueOnce(new Error('Busy'));
  await launch(phone);
  await tap('Back to the Tracker');
  quiet.mockRestore();
  expect(button('Next Turn')).toBeOnTheScreen();
});

describe('when a screen crashes', () => {
  beforeEach(async () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    const phone = await launch(await setUpPhone());
    await tap('Blue, 0');
    // Settings reads the clock as it is drawn.
    phone.clock.now = () => {
      throw new Error('No clock');
    };
    await tap('Settings');
    quiet.mockRestore();
  });

  it('says so without the raw error', () => {
    expect(screen.getByText('Something went wrong.')).toBeOnTheScreen();
    expect(screen.queryByText(/No clock/)).toBeNull();
  });

  it('leads back to the game as it was', async () => {
    await tap('Back to the Tracker');
    expect(button('Blue, 1')).toBeOnTheScreen();
    expect(button('Undo')).toBeEnabled();
  });
});
