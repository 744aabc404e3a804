// A new set's keyword is one more line in the list that it behaves like. Each condition is worded
// for the player across the table, and is stored with the card.

/** Casts an instant-speed card for the keyword's cost. */
export const ALTERNATIVE_COST_KEYWORDS = {
  flashback: 'Flashback, if it is in their graveyard',
  escape: 'Escape, if it is in their graveyard',
  foretell: 'If they foretold it on an earlier turn',
  mayhem: 'Mayhem, if they discarded it this turn',
  'web-slinging': 'Web-slinging, if they return a tapped creature to hand',
  evoke: 'Evoke: it is sacrificed as it arrives',
  surge: 'Surge, if they have cast another spell this turn',
  spectacle: 'Spectacle, if you lost life this turn',
  mutate: 'Mutate, onto a non-Human creature of theirs',
  emerge: 'Emerge, if they sacrifice a creature',
};

/** Plays any card at instant speed, for the keyword's cost. */
export const OWN_TIMING_KEYWORDS = {
  ninjutsu: 'Ninjutsu, if you leave an attacker unblocked',
  sneak: 'Sneak, if you leave an attacker unblocked',
  madness: 'Madness, if they discard it',
};

/** Can pay for the whole generic part of the cost. */
export const NO_GENERIC_KEYWORDS = {
  affinity: 'costs {1} less for each one they control',
  delve: 'costs {1} less for each card they exile from their graveyard',
  improvise: 'costs {1} less for each artifact they tap',
};

/** Can pay for the whole cost. */
export const NO_MANA_KEYWORDS = {
  convoke: 'their untapped creatures can pay for it, each in its own colour',
};

/** Paid on top of the cost. These give a casting note and no way. */
export const ADDED_COST_KEYWORDS = [
  'kicker',
  'multikicker',
  'buyback',
  'entwine',
  'escalate',
  'replicate',
  'offspring',
  'bargain',
  'casualty',
  'teamwork',
  'gift',
];

/** Paid in place of the cost, for a bigger effect. These give a casting note and no way. */
export const DEARER_COST_KEYWORDS = ['overload', 'cleave', 'awaken', 'bestow'];

export const COST_KEYWORDS = [
  ...Object.keys(ALTERNATIVE_COST_KEYWORDS),
  ...Object.keys(OWN_TIMING_KEYWORDS),
  ...Object.keys(NO_GENERIC_KEYWORDS),
  ...Object.keys(NO_MANA_KEYWORDS),
  ...ADDED_COST_KEYWORDS,
  ...DEARER_COST_KEYWORDS,
];
