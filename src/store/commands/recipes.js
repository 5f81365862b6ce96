import {sameData} from '../../domain/collections';
import {timestamp} from '../../domain/dates';
import {checkLineCount} from '../../domain/orders/orderRecord';
import {contentsOf} from '../../domain/orders/snapshots';
import Problem from '../../domain/Problem';
import {RECORDS} from '../../domain/rules/recordRules';
import {locate, withoutRecord, withRecord} from '../../storage/shelves';
import {selectRecipeLines, selectRecord} from '../selectors';
import {withIngredient} from './ingredients';
import {write} from './queued';

// Goes up when the amounts change, so that an order can tell its snapshot is old.
const revisionOf = (state, recipe, lines) => {
  const saved = selectRecord(state, 'recipes', recipe.id);
  if (!saved) return 0;
  const isSame =
    saved.baseServings === recipe.baseServings &&
    sameData(
      contentsOf(selectRecipeLines(state, recipe.id)),
      contentsOf(lines),
    );
  return isSame ? saved.revision : saved.revision + 1;
};

// `revived` are new ingredients that the lines need.
export const putRecipe = ({recipe, lines, revived = []}) =>
  write({
    change: state => {
      checkLineCount(lines);
      const shelves = revived.reduce(withIngredient, state.shelves);
      if (lines.some(line => !locate(shelves.ingredients, line.ingredientId))) {
        throw new Problem('ingredientGone');
      }
      const recipeLines = lines.map((line, position) =>
        RECORDS.recipeLines({...line, recipeId: recipe.id, position}),
      );
      const record = RECORDS.recipes({
        ...recipe,
        revision: revisionOf(state, recipe, recipeLines),
        updatedAt: timestamp(),
      });
      return withRecord(shelves, 'recipes', record, {recipeLines});
    },
  });

export const removeRecipe = id =>
  write({change: ({shelves}) => withoutRecord(shelves, 'recipes', id)});
