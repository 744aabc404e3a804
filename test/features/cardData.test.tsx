import { AppState } from 'react-native';

import { DownloadError, type Failure } from '@/domain/failure';
import { addMana, button, launch, listedNames, screen, tap, wait } from '~/test/support/app';
import { HOUR, setUpPhone, type Phone } from '~/test/support/phone';

let phone: Phone;
beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  phone = await setUpPhone();
});

describe('"Update now"', () => {
  beforeEach(() => launch(phone, { url: '/settings' }));

  it('stands beside the size of the stored files', () => {
    const bytes = Buffer.byteLength([...phone.files.values()].join(''));
    expect(screen.getByText(`Standard · ${Math.ceil(bytes / 1000)} kB`)).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    phone.holdNextDownload();
    await tap('Update now');
    expect(
      screen.getByRole('progressbar', { name: 'Downloading Standard' }),
    ).toHaveAccessibilityValue({ now: 33 });
  });

  it('reports a failure that came while the player was away', async () => {
    let fail = (_: Error) => {};
    phone.cardSource.fetchCards.mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
    await tap('Update now', 'Back');
    fail(new DownloadError({ reason: 'timeout' }));
    await tap('Settings');
    expect(button('Retry')).toBeEnabled();
  });

  it('says when it has finished', async () => {
    await tap('Update now');
    expect(screen.getByText('Everything is up to date.')).toBeOnTheScreen();
  });

  it.each<[Failure, RegExp]>([
    [{ reason: 'unreachable' }, /Couldn’t reach Scryfall/],
    [{ reason: 'timeout' }, /took too long/],
    [{ reason: 'badAnswer' }, /incomplete or unreadable/],
    [{ reason: 'signInPage' }, /need a sign-in/],
    [{ reason: 'refused', status: 500 }, /error 500/],
    [{ reason: 'corrupt', skipped: 6, total: 100 }, /6 of 100 records were damaged/],
    [{ reason: 'endlessPages' }, /far longer than it should be/],
    [{ reason: 'foreignPage' }, /led away from Scryfall/],
    [{ reason: 'noCards' }, /sent no cards/],
    [{ reason: 'storage' }, /Free up some space/],
  ])('gives the cause of %j and offers Retry', async (failure, cause) => {
    phone.failNextDownload(failure);
    await tap('Update now');
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(button('Retry')).toBeEnabled();
  });

  describe('after a 429', () => {
    beforeEach(async () => {
      phone.failNextDownload({ reason: 'rateLimited', retryAt: phone.clock.now() + 60_000 });
      await tap('Update now');
    });

    it('counts down the wait on Retry', async () => {
      phone.clock.advance(15_000);
      await wait(1000);
      expect(button('Retry in 45 s')).toBeDisabled();
    });

    it('enables Retry when the wait is over', async () => {
      phone.clock.advance(60_000);
      await wait(1000);
      expect(button('Retry')).toBeEnabled();
    });
  });
});

describe('coming to the front a day later', () => {
  beforeEach(() => launch(phone));

  async function comeBack() {
    phone.clock.advance(25 * HOUR);
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
    await wait();
  }

  it('refreshes the cards', async () => {
    await comeBack();
    expect(phone.cardSource.fetchCards).toHaveBeenCalledTimes(1);
  });

  it('keeps the counters working meanwhile', async () => {
    phone.holdNextDownload();
    await comeBack();
    await addMana('Red');
    expect(listedNames()).toContain('Cinder Snap');
  });

  it('says nothing if the refresh fails', async () => {
    phone.failNextDownload({ reason: 'timeout' });
    await comeBack();
    expect(screen.queryByText(/Scryfall|Retry/)).toBeNull();
  });
});
