import type { Failure } from '@/domain/failure';

/** What happened, and what to do about it. */
export function describeFailure(failure: Failure): string {
  switch (failure.reason) {
    case 'offline':
      return 'You’re offline. Connect and try again.';
    case 'unreachable':
      return 'Couldn’t reach Scryfall. Check your connection.';
    case 'timeout':
      return 'Scryfall took too long to answer. Try a stronger connection.';
    case 'rateLimited':
      return 'Scryfall is busy and asked us to wait a minute or so.';
    case 'refused':
      return `Scryfall had a problem (error ${failure.status}). Try again in a little while.`;
    case 'signInPage':
      return 'This Wi-Fi seems to need a sign-in. Sign in from your browser, or use mobile data.';
    case 'badAnswer':
      return 'The download arrived incomplete or unreadable. Try again.';
    case 'endlessPages':
      return 'The download was far longer than it should be, so it was stopped. Try again later.';
    case 'foreignPage':
      return 'The download led away from Scryfall, so it was stopped. Try another network.';
    case 'noCards':
      return 'Scryfall sent no cards. Try again later.';
    case 'corrupt':
      return `${failure.skipped} of ${failure.total} records were damaged or missing, too many to trust the rest. Try again later.`;
    case 'storage':
      return 'Couldn’t save the cards. Free up some space on your phone.';
  }
}
