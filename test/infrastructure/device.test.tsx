import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createPictures } from '@/infrastructure/device/pictures';
import { cardFiles } from '@/infrastructure/storage/cardFiles';
import { storeBilling } from '@/infrastructure/store/billing';

describe('the card folder', () => {
  beforeEach(() => cardFiles.write('standard.1.json', '[1]'));

  it('reads back what was written', async () => {
    expect(await cardFiles.read('standard.1.json')).toBe('[1]');
  });

  it('lists each file with its size', async () => {
    expect(await cardFiles.list()).toEqual([{ name: 'standard.1.json', bytes: 3 }]);
  });

  it('removes a file', async () => {
    await cardFiles.remove('standard.1.json');
    expect(await cardFiles.list()).toEqual([]);
  });
});

it('goes on prefetching pictures to disk after one fails', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(false);
  createPictures('Holdup/1.2.3').prefetch(['first', 'second']);
  await waitFor(() =>
    expect(prefetch).toHaveBeenCalledWith('second', {
      cachePolicy: 'disk',
      headers: { 'User-Agent': 'Holdup/1.2.3' },
    }),
  );
});

it('grants no purchase while no store is connected', async () => {
  expect(await storeBilling.purchase('remove_ads')).toMatchObject({ ok: false });
});
