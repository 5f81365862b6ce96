import {
  DENSITY_PRESETS,
  NEUTRAL_WORDS,
  OTHER_FOOD_WORDS,
  TRAILING_WORDS,
} from '../../constants/densityPresets';
import {foldText} from '../foldText';
import {exact, storedText} from '../numbers/exact';
import {sizeOf} from './convert';

// "Egg white" is one word here, since white eggs are another food.
const wordsOf = name =>
  foldText(name)
    .replace(/'/g, '')
    .replace(/egg white/g, 'eggwhite')
    .split(/[^a-z]+/)
    .filter(Boolean)
    .map(word => word.replace(/s$/, ''));

const SPELLINGS = DENSITY_PRESETS.flatMap(preset =>
  preset.names.map(name => ({preset, words: wordsOf(name)})),
);

const FOOD_WORDS = new Set(
  [...SPELLINGS.flatMap(({words}) => words), ...OTHER_FOOD_WORDS].filter(
    word => !NEUTRAL_WORDS.includes(word),
  ),
);

// The word that says what the thing is: "vanilla fondant" is fondant. What
// follows a comma, a bracket, a dash or a size only describes it.
const headWordOf = name =>
  name
    .split(/[,(]| [-–] |\d/)
    .map(phrase =>
      wordsOf(phrase)
        .filter(word => !TRAILING_WORDS.includes(word))
        .pop(),
    )
    .find(Boolean);

// A preset fits when the name has all the words of one of its spellings, the
// head word among them, and names no other food.
export const presetsFor = name => {
  const typed = wordsOf(name);
  const head = headWordOf(name);
  const foods = typed.filter(word => FOOD_WORDS.has(word));
  const fitting = SPELLINGS.filter(
    ({words}) =>
      words.includes(head) &&
      words.every(word => typed.includes(word)) &&
      foods.every(word => words.includes(word)),
  );
  const closest = Math.max(...fitting.map(({words}) => words.length));
  return fitting
    .filter(({words}) => words.length === closest)
    .map(({preset}) => preset)
    .filter((preset, at, all) => all.indexOf(preset) === at);
};

// "1 cup weighs 125 g" as a stored g/ml.
export const densityFromWeight = (grams, per) =>
  storedText(grams.div(sizeOf(per)));

export const isPlausibleDensity = density =>
  exact(density).gte('1/10') && exact(density).lte('5/2');
