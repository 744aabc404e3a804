// Invented cards, by set code. A row is: rarity | name | cost | type | rules text, a line a cell.
// A creature's type ends in its power and toughness. A row whose rarity is + is a second face.

export const CARD_TABLES = {
  efc: `
    C | Toll of Dawn          | {1}{W}    | Instant | Destroy target attacking creature.
    C | Shoulder to Shield    | {W}       | Instant | Target creature gets +2/+2 until end of turn.
    U | Twin Lanterns         | {W}{W}    | Instant | Exile target creature with power 2 or less.
    R | Close the Bridge      | {2}{W}{W} | Instant | Exile all attacking creatures.
    U | Warden's Oath         | {1}{W}    | Instant | Creatures you control gain indestructible until end of turn.
    C | Caught Napping        | {4}{W}    | Instant | This spell costs {3} less to cast if it targets a tapped creature. | Destroy target creature.
    U | Raise the Ferrymen    | {3}{W}    | Instant | Convoke | Create two 1/1 white Soldier creature tokens.
    C | Gatehouse Falcon      | {2}{W}    | Creature — Bird 2/1 | Flash | Flying
    C | Not This Way          | {1}{U}    | Instant | Counter target noncreature spell.
    U | Papers, Traveller     | {1}{U}{U} | Instant | Counter target spell. Scry 1.
    C | Turned Back           | {U}       | Instant | Return target creature to its owner's hand.
    C | Read the Ripples      | {2}{U}    | Instant | Draw two cards, then discard a card. | Flashback {4}{U}
    R | Every Contingency     | {U}       | Instant | Spree (Choose one or more additional costs.) | + {1}{U} — Counter target spell. | + {1} — Tap target creature. | + {3} — Draw two cards.
    U | Mistbank Smuggler     | {3}{U}    | Creature — Human Ninja 3/2 | Ninjutsu {1}{U} | Whenever this creature deals combat damage to a player, draw a card.
    C | Ash in the Lungs      | {B}       | Instant | Target creature gets -2/-2 until end of turn.
    U | Last Fare             | {1}{B}{B} | Instant | Destroy target creature or planeswalker.
    C | Grave Bargaining      | {1}{B}    | Instant | As an additional cost to cast this spell, sacrifice a creature or pay {2}. | Exile target creature.
    C | Coin Under the Tongue | {B}       | Instant | Until end of turn, target creature gains "When this creature dies, return it to the battlefield tapped."
    R | Tollkeeper's Due      | {2}{B}    | Instant | Each opponent sacrifices a creature with the greatest power among creatures they control.
    M | Ossa, Final Passenger | {3}{B}{B} | Legendary Creature — Spirit 4/4 | Flash | When Ossa enters, destroy target tapped creature.
    C | Cinder Snap           | {R}       | Instant | Cinder Snap deals 2 damage to any target.
    C | Fan the Embers        | {1}{R}    | Instant | Kicker {3} | Fan the Embers deals 3 damage to target creature. If this spell was kicked, it deals 6 damage instead.
    R | Burn the Span         | {X}{R}{R} | Instant | Burn the Span deals X damage to each creature.
    C | Reckless Crossing     | {R}       | Instant | Target creature gets +2/+0 and gains first strike until end of turn.
    U | Slagback Ram          | {4}{R}    | Creature — Goat 5/3 | Trample | {1}{R}, Discard this card: It deals 2 damage to target creature.
    C | Loot the Wagons       | {2}{R}    | Instant | Discard a card, then draw two cards and create a Treasure token.
    C | Root and Rise         | {G}       | Instant | Target creature gets +3/+3 until end of turn.
    C | Mosscloak             | {G}       | Instant | Put a +1/+1 counter on target creature you control. It gains hexproof until end of turn.
    U | Right of Way          | {1}{G}    | Instant | Target creature you control fights target creature you don't control.
    U | Underbridge Troll     | {3}{G}{G} | Creature — Troll 5/5 | Flash | Reach
    C | Rust and Rot          | {1}{G}    | Instant | Destroy target artifact or enchantment.
    R | Thicket Colossus      | {5}{G}    | Creature — Elemental 7/7 | Cycling {1}{G} | When you cycle this card, target creature gets +2/+2 until end of turn.
    U | Beacon Flare          | {R}{W}    | Instant | Beacon Flare deals 3 damage to target creature and you gain 2 life.
    U | Ferryman's Charm      | {U}{B}    | Instant | Choose one — | • Counter target creature spell. | • Target creature gets -3/-3 until end of turn. | • Surveil 2.
    C | Stand Together        | {G/W}     | Instant | Target creature gets +1/+2 until end of turn.
    C | Pocket Barricade      | {2}       | Artifact Creature — Wall 0/4 | Flash | Defender`,

  efr: `
    M | Relic of Refusal      | {3}{U}{U} | Instant | You may exile a blue card from your hand rather than pay this spell's mana cost. | Counter target spell.
    R | Pound of Flesh        | {1}{B/P}{B/P} | Instant | Target creature gets -4/-4 until end of turn.
    S | Unmake the Pattern    | {1}{C}    | Instant | Exile target creature with toughness 2 or less.
    R | Hoarfrost Snare       | {S}{U}    | Snow Instant | Tap up to two target creatures.
    S | Old Road Blessing     | {W}       | Instant | Target creature you control gains protection from the color of your choice until end of turn.
    M | First Fire            | {R}       | Instant | First Fire deals 3 damage to any target.`,

  vae: `
    C | Harpoon Volley        | {2}{W}    | Instant | Harpoon Volley deals 4 damage to target attacking or blocking creature.
    U | Brig of Coral         | {2}{W}    | Enchantment | You may cast this spell as though it had flash if you pay {2} more to cast it. | When this enchantment enters, exile target creature an opponent controls until this enchantment leaves the battlefield.
    C | Slip the Net          | {W}       | Instant | Exile target creature you control, then return it to the battlefield under its owner's control.
    C | All Hands             | {2}{W}    | Instant | Creatures you control get +2/+1 until end of turn.
    M | Seraph of the Shoals  | {3}{W}{W} | Creature — Angel 4/4 | Flash | Flying, lifelink
    U | Dead Calm             | {1}{W}    | Instant | Prevent all combat damage that would be dealt this turn.
    U | Drown Out             | {U}{U}    | Instant | Counter target spell unless its controller pays {3}.
    C | Undertow Warning      | {2}{U}{U} | Instant | Counter target spell. | Foretell {1}{U}
    R | Fathom Tax            | {X}{U}    | Instant | Counter target spell unless its controller pays {X}.
    C | Waterlogged           | {U}       | Instant | Target creature gets -3/-0 until end of turn.
    C | Kelp Shackles         | {2}{U}    | Enchantment — Aura | Flash | Enchant creature | Enchanted creature loses all abilities and doesn't untap during its controller's untap step.
    C | Take Soundings        | {U}       | Instant | Scry 2, then draw a card.
    R | Lantern Eel           | {2}{U}    | Creature — Fish 3/1 | Flash | Flying
    + | Lure Away             | {1}{U}    | Instant — Adventure | Return target nonland permanent to its owner's hand.
    U | Beneath Notice        | {U}       | Instant | Target creature you control phases out.
    C | Reef Lookout          | {1}{U}    | Creature — Merfolk Scout 2/1 | Flash | When this creature enters, scry 1.
    C | Crushing Depths       | {3}{B}    | Instant | Destroy target creature. You gain 1 life.
    U | Dredge the Wreck      | {5}{B}    | Instant | Delve | Exile target creature.
    C | Barbed Hook           | {B}       | Instant | Target creature gains deathtouch and indestructible until end of turn.
    R | Black Tide            | {3}{B}{B} | Instant | All creatures get -3/-3 until end of turn.
    U | Drowned Chorister     | {3}{B}    | Creature — Zombie 3/3 | Menace | Madness {1}{B}
    C | Salvage Rights        | {1}{B}    | Instant | Return target creature card from your graveyard to your hand.
    C | Vent Burst            | {2}{R}    | Instant | Vent Burst deals 4 damage to target creature.
    U | Boiling Point         | {R}       | Instant | Tiered (Choose one additional cost.) | • Simmer — {0} — Boiling Point deals 1 damage to target creature. | • Seethe — {2} — Boiling Point deals 3 damage to target creature. | • Erupt — {4}{R} — Boiling Point deals 4 damage to each creature.
    C | Boarding Frenzy       | {1}{R}    | Instant | Target creature gains double strike until end of turn.
    R | Powder-Keg Mutineer   | {2}{R}    | Creature — Goblin Pirate 3/2 | This creature has flash as long as you control a Pirate. | First strike
    U | Cutlass Toss          | {1}{R}    | Artifact — Equipment | Flash | When this Equipment enters, attach it to target creature you control. | Equipped creature gets +2/+0. | Equip {2}
    C | Shellback             | {1}{G}    | Instant | Target creature gets +1/+4 and gains reach until end of turn.
    C | Feeding Time          | {2}{G}    | Instant | Target creature you control deals damage equal to its power to target creature an opponent controls.
    U | Slick Scales          | {G}       | Instant | Target creature you control gains hexproof until end of turn.
    R | Something Surfaces    | {4}{G}    | Instant | Affinity for Islands | Create a 5/5 green Serpent creature token.
    M | Vaël, the Deep Itself | {4}{G}{U} | Legendary Creature — Leviathan 7/7 | Flash | Trample, ward {2}
    U | Ebb                   | {1}{W/U}  | Instant | Tap target creature. Draw a card.
    + | Surge Ashore          | {3}{R/G}  | Sorcery | Creatures you control get +2/+2 until end of turn.
    R | Three Flags' Verdict  | {2/W}{2/B}{2/G} | Instant | Exile target nonland permanent.
    R | Sunken Lighthouse     |           | Land | {T}: Add {U}. | Channel — {3}{U}, Discard this card: Return target creature to its owner's hand.
    U | Brine and Blood       | {B}{G}    | Instant | Destroy target creature with mana value 3 or less.
    U | Stormglass Bolt       | {1}{U}{R} | Instant | Stormglass Bolt deals 3 damage to any target. Draw a card.
    R | Admiralty Writ        | {1}{W}{U} | Instant | Counter target spell. You gain 2 life.
    U | Keelhauled            | {B}{R}    | Instant | Destroy target creature that was dealt damage this turn.
    C | Ride the Breakers     | {R}{G}    | Instant | Target creature gets +4/+2 and gains trample until end of turn.`,

  glm: `
    C | Shard Rain            | {1}{R}    | Instant | Shard Rain deals 1 damage to each creature your opponents control.
    U | Refracted Intent      | {2}{U}    | Instant | Return target spell to its owner's hand.
    R | Noon Without Shadow   | {3}{W}    | Instant | Exile target creature. Its controller draws a card.
    C | Tempered Hide         | {1}{G}    | Instant | Put two +1/+1 counters on target creature.
    U | Hairline Fracture     | {1}{B}    | Instant | Put two -1/-1 counters on target creature.
    M | Meridian Sphinx       | {3}{U}{U} | Creature — Sphinx 4/5 | Flash | Flying | When this creature enters, draw two cards.
    C | Prism Sentry          | {3}       | Artifact Creature — Golem 2/3 | Flash | Vigilance`,
};
