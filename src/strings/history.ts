import { plural } from './format';

export const historyStrings = {
  title: 'Session',
  summary: (environment: string, turns: number): string =>
    `${environment} · ${plural(turns, 'turn')}`,
  started: (moment: string): string => `Started ${moment}`,
  shortTurn: (number: number): string => `T${number}`,
  tappedOut: 'Tapped out',
  castable: (count: number): string => `${count} castable`,
  open: (signature: string): string => `${signature} open`,

  empty: 'No turns yet.',
  emptyHelp: 'Press Next Turn on the Tracker, and Holdup remembers the mana they left open.',

  endSession: 'End Session',
  confirmTitle: 'End this session?',
  confirmHelp: (turns: number): string =>
    `This clears ${plural(turns, 'turn')} and sets every counter to zero. It can’t be undone.`,
  confirm: 'End and start afresh',
  cancel: 'Keep playing',
};
