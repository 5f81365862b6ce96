import {
  DENSITY_PRESETS,
  NEUTRAL_WORDS,
  OTHER_FOOD_WORDS,
} from '../../constants/densityPresets';
import {foldText} from '../foldText';
import {exact, storedText} from '../numbers/exact';
import {sizeOf} from './convert';

const wordsOf = name =>
  foldText(name)
    .replace(/'/g, '')
    .split(/[^a-z]+/)
    .map(word => word.replace(/s$/, ''));

const SPELLINGS = DENSITY_PRESETS.flatMap(preset =>
  preset.names.map(name => ({preset, words: wordsOf(name)})),
);

const FOOD_WORDS = new Set(
  [...SPELLINGS.flatMap(({words}) => words), ...OTHER_FOOD_WORDS].filter(
    word => !NEUTRAL_WORDS.includes(word),
  ),
);

// A preset fits when the name has all the words of one of its spellings and
// names no other food. Brands, sizes and word order make no difference.
export const presetsFor = name => {
  const typed = wordsOf(name);
  const foods = typed.filter(word => FOOD_WORDS.has(word));
  const fitting = SPELLINGS.filter(
    ({words}) =>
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
