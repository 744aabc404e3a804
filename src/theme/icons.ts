/** Feather's glyph for each meaning. */
export const ICONS = {
  back: 'arrow-left',
  close: 'x',
  open: 'chevron-right',
  unfold: 'chevron-down',
  fold: 'chevron-up',
  settings: 'settings',
  history: 'clock',
  search: 'search',
  list: 'list',
  grid: 'grid',

  add: 'plus',
  remove: 'minus',
  undo: 'rotate-ccw',
  clear: 'x',
  duals: 'layers',
  nextTurn: 'arrow-right',
  hint: 'eye',

  removal: 'crosshair',
  counterspell: 'slash',
  trick: 'trending-up',
  protection: 'shield',
  flashThreat: 'zap',
  other: 'more-horizontal',

  condition: 'corner-down-right',
  affordable: 'check-circle',
  unaffordable: 'x-circle',
  mana: 'droplet',
  life: 'heart',
  modes: 'plus-circle',
  note: 'info',

  standard: 'globe',
  download: 'download',
  chosen: 'check',
  offline: 'wifi-off',
  problem: 'alert-triangle',
  restore: 'refresh-cw',
  fairPlay: 'users',
} as const;

export type IconMeaning = keyof typeof ICONS;
