import { STANDARD } from '@/domain/sets/environment';
import type { Updater } from '@/state/library/updater';
import { openStores } from '@/state/stores';
import { HOUR, limited, settle, setUpPhone, type Phone } from '~/test/support/phone';

let phone: Phone;
let updater: Updater;

beforeEach(async () => {
  phone = await setUpPhone(['vae']);
  ({ updater } = await openStores(phone.services));
});

function downloads() {
  const { fetchSets, fetchCards } = phone.cardSource;
  return [
    ...fetchSets.mock.calls.map(() => 'set list'),
    ...fetchCards.mock.calls.map(([set]) => set?.code ?? 'standard'),
  ];
}

describe('"Update now"', () => {
  it('refreshes the set list and everything downloaded', async () => {
    await updater.updateEverything();
    expect(downloads()).toEqual(['set list', 'standard', 'vae']);
  });

  it('goes on to the other environments when one is refused its cards', async () => {
    phone.failNextDownload({ reason: 'noCards' });
    await expect(updater.updateEverything()).rejects.toThrow('noCards');
    expect(downloads()).toContain('vae');
  });

  it('fails at once offline', async () => {
    phone.setOnline(false);
    await expect(updater.updateEverything()).rejects.toThrow('offline');
  });

  it('waits for a download that is under way', async () => {
    phone.holdNextDownload();
    void updater.obtain(limited('efc'));
    await settle();
    void updater.updateEverything();
    await settle();
    expect(downloads()).toEqual(['efc']);
  });
});

describe('a quiet refresh', () => {
  it('leaves data alone that is under a day old', async () => {
    phone.clock.advance(23 * HOUR);
    await updater.refreshQuietly(STANDARD);
    expect(downloads()).toEqual([]);
  });

  describe('of older data', () => {
    beforeEach(() => phone.clock.advance(25 * HOUR));

    it('takes only the set list and the environment in use', async () => {
      await updater.refreshQuietly(limited('vae'));
      expect(downloads()).toEqual(['set list', 'vae']);
    });

    it('happens once when it is asked for twice', async () => {
      await Promise.all([updater.refreshQuietly(STANDARD), updater.refreshQuietly(STANDARD)]);
      expect(downloads()).toEqual(['set list', 'standard']);
    });

    it('keeps a failure to itself', async () => {
      phone.failNextDownload({ reason: 'timeout' });
      await expect(updater.refreshQuietly(STANDARD)).resolves.toBeUndefined();
    });

    it('gives way to a set that the player asks for', async () => {
      phone.holdNextDownload();
      void updater.refreshQuietly(STANDARD);
      await settle();
      await updater.obtain(limited('efc'));
      expect(downloads()).toContain('efc');
    });
  });
});

describe('choosing an environment', () => {
  it('downloads nothing if it is on the phone', async () => {
    await updater.obtain(limited('vae'));
    expect(downloads()).toEqual([]);
  });

  it('downloads it once on a double tap', async () => {
    await Promise.all([updater.obtain(limited('efc')), updater.obtain(limited('efc'))]);
    expect(downloads()).toEqual(['efc']);
  });
});

describe('pictures', () => {
  const prefetched = () => jest.mocked(phone.services.pictures.prefetch).mock.calls.flat(2);

  it('are prefetched for a set', async () => {
    await updater.obtain(limited('efc'));
    expect(prefetched()).toHaveLength(36);
  });

  it('are not prefetched for Standard', async () => {
    await updater.updateEverything();
    expect(prefetched()).toEqual([]);
  });
});
