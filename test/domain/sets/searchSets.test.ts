import { searchSets } from '@/domain/sets/searchSets';
import { draftSet } from '~/test/support/builders';

const SETS = Object.entries({
  eld: 'Throne of Eldraine',
  one: 'Phyrexia: All Will Be One',
  spm: "Marvel's Spider-Man",
  otj: 'Outlaws of Thunder Junction',
  tmt: 'Teenage Mutant Ninja Turtles',
  vae: 'Vaël & Beyond',
}).map(([code, name]) => draftSet({ code, name }));

const found = (typed: string) => searchSets(SETS, typed).map(({ code }) => code);

it.each([
  ['OTJ', 'otj'],
  ['tmnt', 'tmt'],
  ['  thunder   junction ', 'otj'],
  ['junction outlaws', 'otj'],
  ['thündér', 'otj'],
  ['ｏｔｊ', 'otj'],
  ['marvel’s', 'spm'],
  ['marvels spiderman', 'spm'],
  ['spider man', 'spm'],
  ['phyrexia all will', 'one'],
  ['vael and beyond', 'vae'],
])('takes "%s" for %s', (typed, code) => {
  expect(found(typed)).toEqual([code]);
});

it('puts an exact code before a name that contains it', () => {
  expect(found('one')).toEqual(['one', 'eld']);
});

it('lists every set when nothing is typed', () => {
  expect(found('  ')).toHaveLength(SETS.length);
});

it('does not read what is typed as a pattern', () => {
  expect(found('t.*z|(')).toEqual([]);
});
