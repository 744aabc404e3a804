export const settingsStrings = {
  title: 'Settings',
  appearance: 'Appearance',
  system: 'System',
  light: 'Light',
  dark: 'Dark',

  privacy: 'Privacy',
  optOut: 'Opt out of analytics',
  optOutHelp: 'Holdup sends none either way.',

  about: 'About',
  fontsTitle: 'Fonts',
  fonts:
    'Inter by Rasmus Andersson and Mana by Andrew Gioia, under the SIL Open Font License 1.1. Feather icons by Cole Bemis, under the MIT License.',
  version: (version: string): string => `Holdup ${version}`,
};
