import { speakCost, speakSymbolsIn } from '@/strings/mana';

it.each([
  ['{1}{U}', 'one generic and one blue'],
  ['{X}{R}{R}', 'X and two red'],
  ['{G/U}', 'one green or blue'],
  ['{2/W}', 'one white or any two'],
  ['{B/P}', 'one black or two life'],
  ['{0}', 'no mana'],
])('speaks %s as "%s"', (cost, spoken) => {
  expect(speakCost(cost)).toBe(spoken);
});

it('speaks the symbols inside rules text', () => {
  expect(speakSymbolsIn('{T}: Add {G}{G}.')).toBe('tap: Add two green.');
});
