import { houseAds } from '@/infrastructure/store/ads';
import { launch, relaunch, screen, tap } from '~/test/support/app';
import { setUpPhone, type Phone } from '~/test/support/phone';

const BANNER = /^Holdup is free/;

describe('check 11: after buying Remove Ads', () => {
  const showBanner = jest.fn(houseAds.showBanner);
  let phone: Phone;

  beforeEach(async () => {
    phone = await launch(await setUpPhone([], { ads: { showBanner } }));
    await tap('Remove Ads');
  });

  it('the banner goes at once', () => {
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  it('a relaunch never draws it, even for a frame', async () => {
    showBanner.mockClear();
    await relaunch(phone);
    expect(screen.getByLabelText('Next Turn')).toBeOnTheScreen();
    expect(showBanner).not.toHaveBeenCalled();
  });

  it('Restore removes it from a reinstall', async () => {
    phone.uninstall();
    await relaunch(phone);
    await tap('I understand');
    expect(screen.getByText(BANNER)).toBeOnTheScreen();

    await tap('Settings', 'Restore', 'Back');
    expect(screen.queryByText(BANNER)).toBeNull();
  });
});
