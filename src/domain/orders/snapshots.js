import {MAX_NAME_LENGTH} from '../../constants/limits';
import {bucketBy, sameData} from '../collections';
import {amountOf, pricedFrom} from '../costing/lineCost';
import {newId} from '../newId';
import Problem from '../Problem';
import {nameKey} from '../search';
import {obstacleBetween} from '../units/convert';

// A "cake" is the {parts, lines} of an order. A line's `part` is the index of
// the recipe snapshot that it belongs to.

const copyOfLine = ({amount, exactAmount, unit}) => ({
  id: newId(),
  amount,
  exactAmount,
  unit,
});

export const linesOfPart = (lines, at) =>
  lines.filter(line => line.part === at);

// Puts a snapshot of a recipe, at today's prices, in place of part `at`. An
// index past the end adds a part.
export const withRecipeAt = (
  cake,
  at,
  recipe,
  recipeLines,
  ingredientsById,
) => {
  const parts = [...cake.parts];
  parts[at] = {
    name: recipe.name,
    baseServings: recipe.baseServings,
    servings: cake.parts[at]?.servings ?? null,
    recipeId: recipe.id,
    recipeRevision: recipe.revision,
  };
  const snapshot = recipeLines.map(line =>
    pricedFrom(
      {...copyOfLine(line), part: at},
      ingredientsById.get(line.ingredientId),
    ),
  );
  return {
    parts,
    lines: [...cake.lines.filter(line => line.part !== at), ...snapshot],
  };
};

export const withoutPart = ({parts, lines}, at) => ({
  parts: parts.filter((_, index) => index !== at),
  lines: lines
    .filter(line => line.part !== at)
    .map(line => (line.part > at ? {...line, part: line.part - 1} : line)),
});

// What goes into the bowl, whatever it costs.
export const contentsOf = lines =>
  lines.map(line => [
    line.part,
    line.ingredientId,
    line.exactAmount ?? line.amount,
    line.unit,
  ]);

export const isOutdated = (part, recipe) =>
  Boolean(recipe) && recipe.revision !== part.recipeRevision;

// How a recipe that was edited since the snapshot differs from the part, by
// ingredient, in amounts for `servings`. Empty when there is nothing to take.
export const recipeDifferences = (
  part,
  partLines,
  recipe,
  pricedRecipeLines,
  servings,
) => {
  if (!isOutdated(part, recipe)) return [];
  const byIngredient = (lines, baseServings) =>
    bucketBy(
      lines.map(line => ({
        key: line.ingredientId ?? line.id,
        name: line.ingredientName,
        value: amountOf(line).mul(servings).div(baseServings),
        unit: line.unit,
      })),
      ({key}) => key,
    );
  const then = byIngredient(partLines, part.baseServings);
  const now = byIngredient(pricedRecipeLines, recipe.baseServings);
  const amounts = uses =>
    uses.map(({value, unit}) => [value.toFraction(), unit]);
  return [...new Set([...then.keys(), ...now.keys()])]
    .map(key => ({before: then.get(key) ?? [], after: now.get(key) ?? []}))
    .filter(({before, after}) => !sameData(amounts(before), amounts(after)))
    .map(change => ({
      ...change,
      name: (change.after[0] ?? change.before[0]).name,
    }));
};

// `wanted` cut to length, and numbered if one of `peers` already has it.
export const freeName = (wanted, peers, count = 1) => {
  const ending = count > 1 ? ` ${count}` : '';
  const name =
    [...wanted].slice(0, MAX_NAME_LENGTH - ending.length).join('') + ending;
  return peers.some(peer => peer.name === name)
    ? freeName(wanted, peers, count + 1)
    : name;
};

// A new recipe with a part's lines, and the deleted ingredients that it needs,
// made again from the prices that the lines remember. One that she has since
// added again under the same name is used instead.
export const recipeFromPart = (name, part, partLines, ingredientsById) => {
  const revived = [];
  const ingredientFor = line => {
    if (ingredientsById.has(line.ingredientId))
      return ingredientsById.get(line.ingredientId);
    if (!line.basis)
      throw new Problem('lineWithoutPrice', {name: line.ingredientName});
    const wanted = {
      id: newId(),
      name: line.ingredientName,
      currency: line.costCurrency,
      ...line.basis,
    };
    const twin = [...ingredientsById.values(), ...revived].find(
      other =>
        nameKey(other) === nameKey(wanted) &&
        obstacleBetween(line.unit, other.packUnit, other.densityGPerMl) ===
          obstacleBetween(line.unit, wanted.packUnit, wanted.densityGPerMl),
    );
    if (!twin) revived.push(wanted);
    return twin ?? wanted;
  };
  return {
    recipe: {
      id: newId(),
      name,
      baseServings: part.baseServings,
    },
    lines: partLines.map(line => ({
      ...copyOfLine(line),
      ingredientId: ingredientFor(line).id,
    })),
    revived,
  };
};

// Links the lines of deleted ingredients to those that were made again from them.
export const linkedToRevived = (lines, revived, ingredientsById) =>
  lines.map(line => {
    const own =
      !ingredientsById.has(line.ingredientId) &&
      revived.find(({name}) => name === line.ingredientName);
    return own ? {...line, ingredientId: own.id} : line;
  });
