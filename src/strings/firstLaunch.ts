export const firstLaunchStrings = {
  accept: 'I understand',
  waiting: 'Opening when the cards are in',
  ready: 'Cards are ready. Holdup now works offline.',
};
