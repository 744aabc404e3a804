export const commonStrings = {
  appName: 'Holdup',
  tagline: 'See what their open mana could be.',
  back: 'Back',
  close: 'Close',

  fairPlayTitle: 'Play fair',
  fairPlay:
    'For practice, study and casual games where everyone agrees. Not for sanctioned tournaments.',
  fanContentTitle: 'Fan content',
  fanContent:
    'Holdup is unofficial Fan Content permitted under the Fan Content Policy. Not approved/endorsed by Wizards. Portions of the materials used are property of Wizards of the Coast. ©Wizards of the Coast LLC. Card data and symbols come from Scryfall. The symbols are drawn with the Mana font.',

  saveFailed: 'Your latest changes aren’t saved yet. Free up some space on your phone.',
  crashTitle: 'Something went wrong.',
  crashHelp: 'Your game and your cards are still on this phone.',
  crashAction: 'Back to the Tracker',
};
