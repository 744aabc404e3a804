import { storeBilling } from '@/infrastructure/store/billing';
import { button, fireEvent, launch, screen, tap, wait } from '~/test/support/app';
import { setUpPhone, type Phone } from '~/test/support/phone';

const REMOVE_ADS = 'Remove Ads, $2.99';

describe('with a store', () => {
  let phone: Phone;
  beforeEach(async () => {
    phone = await launch(await setUpPhone(), { url: '/settings' });
  });

  it.each([
    ['cancel', 'The purchase was cancelled.'],
    ['fail', 'The store could not complete this request.'],
  ])(
    'a purchase that ends in "%s" shows the store’s message and buys nothing',
    async (outcome, message) => {
      phone.storeDecides.mockResolvedValue(outcome);
      await tap(REMOVE_ADS);
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(button(REMOVE_ADS)).toBeEnabled();
    },
  );

  it('the banner shows the store’s message too', async () => {
    phone.storeDecides.mockResolvedValue('cancel');
    await tap('Back', 'Remove Ads');
    expect(screen.getByText('The purchase was cancelled.')).toBeOnTheScreen();
  });

  it('a store that throws is put into words', async () => {
    phone.storeDecides.mockRejectedValue(new Error('E_SERVICE_DISCONNECTED'));
    await tap(REMOVE_ADS);
    expect(screen.getByText('Couldn’t reach the store. Try again.')).toBeOnTheScreen();
  });

  it('a double tap buys once', async () => {
    const purchase = jest.spyOn(phone.services.billing, 'purchase');
    const buy = button(REMOVE_ADS);
    fireEvent.press(buy);
    fireEvent.press(buy);
    await wait();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('Support gets a thank-you', async () => {
    await tap('Support, $4.99');
    expect(screen.getByText('Thank you for supporting Holdup!')).toBeOnTheScreen();
  });

  it('Support does not remove the banner', async () => {
    await tap('Support, $4.99', 'Back');
    expect(screen.getByText('Ad')).toBeOnTheScreen();
  });

  it('a restore that finds nothing says so and takes nothing away', async () => {
    await tap(REMOVE_ADS);
    jest.spyOn(phone.services.billing, 'restore').mockResolvedValue({ ok: true, purchased: [] });
    await tap('Restore');
    expect(screen.getByText('No earlier purchases were found.')).toBeOnTheScreen();
    expect(screen.getByText('Purchased')).toBeOnTheScreen();
  });
});

it('offers another try when the store cannot list its products', async () => {
  const phone = await setUpPhone();
  phone.storeDecides.mockRejectedValueOnce(new Error('Offline'));
  await launch(phone, { url: '/settings' });
  await tap('Try again');
  expect(button(REMOVE_ADS)).toBeEnabled();
});

describe('with no store connected', () => {
  beforeEach(async () => launch(await setUpPhone([], { billing: storeBilling })));

  it('the banner has no Remove Ads link', () => {
    expect(screen.getByText('Ad')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Remove Ads')).toBeNull();
  });

  it('Settings says that purchases are not available', async () => {
    await tap('Settings');
    expect(screen.getByText('Purchases aren’t available right now.')).toBeOnTheScreen();
  });
});
