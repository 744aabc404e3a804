import type { Services } from '@/domain/ports/Services';
import { STANDARD } from '@/domain/sets/environment';
import { openStores } from '@/state/stores';
import { instant } from '~/test/support/builders';
import { limited, setUpPhone, type Phone } from '~/test/support/phone';

const NEW_CARDS = { cards: [instant('{U}')], skipped: 0 };

let phone: Phone;
beforeEach(async () => {
  phone = await setUpPhone(['efc']);
});

const fileNamed = (start: string) =>
  [...phone.files.keys()].find((name) => name.startsWith(start))!;

async function storedStandard() {
  return (await openStores(phone.services)).library.store.getState().opened.standard;
}

/** Saves new cards on a phone that dies after so many changes to its storage. */
async function saveAndDieAfter(changes: number) {
  let left = changes;
  const step = <T>(change: () => Promise<T>) =>
    (left -= 1) < 0 ? Promise.reject(new Error('Killed')) : change();
  const { files, keyValues } = phone.services;
  const dying: Services = {
    ...phone.services,
    keyValues: { ...keyValues, setItem: (key, value) => step(() => keyValues.setItem(key, value)) },
    files: {
      ...files,
      remove: (name) => step(() => files.remove(name)),
      async write(name, text) {
        await step(() => files.write(name, text.slice(0, 10)));
        return step(() => files.write(name, text));
      },
    },
  };
  const { library } = await openStores(dying);
  await Promise.allSettled([library.saveCards(null, NEW_CARDS)]);
}

describe('a kill while saving', () => {
  it.each([
    ['before the file is begun', 0],
    ['halfway through the file', 1],
    ['before the index is switched', 2],
  ])('%s leaves the old cards', async (_, changes) => {
    const before = await storedStandard();
    await saveAndDieAfter(changes);
    expect(await storedStandard()).toEqual(before);
  });

  it('before the old file is removed leaves the new cards', async () => {
    await saveAndDieAfter(3);
    expect(await storedStandard()).toEqual(NEW_CARDS.cards);
  });

  it.each([1, 2, 3])(
    'after step %i leaves a file that the next launch removes',
    async (changes) => {
      const inUse = phone.files.size;
      await saveAndDieAfter(changes);
      expect(phone.files.size).toBe(inUse + 1);
      await openStores(phone.services);
      expect(phone.files.size).toBe(inUse);
    },
  );
});

it('fails on a full disk, and leaves the files as they were', async () => {
  const before = new Map(phone.files);
  const { library } = await openStores(phone.services);
  phone.services.files.write = async (name, text) => {
    phone.files.set(name, text.slice(0, 10));
    throw new Error('No space left on device');
  };
  await expect(library.saveCards(null, NEW_CARDS)).rejects.toThrow('storage');
  expect(phone.files).toEqual(before);
});

describe.each([
  ['missing', (name: string) => phone.files.delete(name)],
  ['cut short', (name: string) => phone.files.set(name, phone.files.get(name)!.slice(0, 500))],
  [
    'garbled',
    (name: string) => phone.files.set(name, phone.files.get(name)!.replace('"ways"', '"wxyz"')),
  ],
])('a card file that is %s', (_, damage) => {
  beforeEach(() => void damage(fileNamed('standard')));

  it('is downloaded again when it is next wanted', async () => {
    await (await openStores(phone.services)).updater.obtain(STANDARD);
    expect(phone.cardSource.fetchCards).toHaveBeenCalledTimes(1);
  });

  it('leaves the other environments able to open', async () => {
    const { library } = await openStores(phone.services);
    expect(await library.open(limited('efc'))).toBe(true);
  });
});

it('fetches a lost set list before downloading a set', async () => {
  phone.files.delete(fileNamed('sets'));
  const { library, updater } = await openStores(phone.services);
  await updater.obtain(limited('vae'));
  expect(await library.open(limited('vae'))).toBe(true);
});
