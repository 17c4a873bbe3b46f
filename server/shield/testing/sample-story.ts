/** An invented series and its sequel. Tests stand at episode 3, so the captain's death lies ahead. */
export const SYNOPSIS =
  'Mira Tolvane leaves her fishing village to sail on the Petrel under Captain Orsk, hoping to chart the drowned continent.';

export const EPISODES = [
  ['Low Tide', 'Mira stows away on the Petrel and is caught stealing biscuits by the cook, Dunmow.'],
  ['Salt and Rope', 'Captain Orsk agrees to keep Mira aboard after she mends the rudder during a storm.'],
  [
    'The Lighthouse',
    'Mira and Dunmow rescue a stranded keeper from a burning lighthouse and find a brass compass.',
  ],
  ['Black Sails', 'A smuggler named Veskari boards the Petrel by night and demands the compass.'],
  ['The Captain Dies', 'Orsk is killed defending the harbour gate, and the crew buries him at sea.'],
  ['Mutiny Below Decks', 'Dunmow betrays the crew and hands the charts to Veskari in exchange for gold.'],
].map(([name, summary], index) => ({ number: index + 1, name, summary }));

export const SEQUEL_SYNOPSIS =
  'After the death of Orsk, Mira commands the Petrel and hunts the traitor Dunmow.';

/** Matches anything that only episodes 4 to 6 or the sequel tell. */
export const LATER =
  /Veskari|smuggler|Black Sails|Captain Dies|harbour gate|Mutiny|betrays|traitor|death of Orsk/i;
