export const cardDetailStrings = {
  noPicture: 'No picture yet',
  manaValue: (value: number): string => `Mana value ${value}`,
  otherFace: 'Other face',
  castingNotes: 'Casting notes',
};
