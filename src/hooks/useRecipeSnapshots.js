import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {ROUTES} from '../constants/routes';
import {
  freeName,
  linesOfPart,
  linkedToRevived,
  recipeFromPart,
  withoutPart,
  withRecipeAt,
} from '../domain/orders/snapshots';
import {putRecipe} from '../store/commands/recipes';
import {
  selectIngredientsById,
  selectRecipeLines,
  selectRecipes,
  selectRecord,
} from '../store/selectors';
import useFormat from './useFormat';
import usePrompts from './usePrompts';
import useVisit from './useVisit';

// What she can do with the recipes of an order draft. `at` is a part's index.
const useRecipeSnapshots = ({form, cake, changeCake, changeLines}) => {
  const {t} = useTranslation();
  const store = useStore();
  const format = useFormat();
  const {confirm, toast} = usePrompts();
  const visit = useVisit();
  const {title, servings, ownServings} = form.values;

  const take = (at, recipeId) => {
    const state = store.getState();
    const recipe = selectRecord(state, 'recipes', recipeId);
    changeCake(current =>
      withRecipeAt(
        current,
        at,
        recipe,
        selectRecipeLines(state, recipeId),
        selectIngredientsById(state),
      ),
    );
    form.set(`ownServings.${at}`, ownServings[at] ?? '');
    if (at === 0 && (!title.trim() || title === cake.parts[0]?.name))
      form.set('title', recipe.name);
    if (!servings.trim())
      form.set('servings', format.field(recipe.baseServings));
  };

  const replace = async (at, recipeId) => {
    const {name} = selectRecord(store.getState(), 'recipes', recipeId);
    const isAgreed = await confirm({
      title: t('part.replaceTitle', {name: cake.parts[at].name}),
      text: t('part.replaceText', {name}),
      confirm: t('part.replace'),
    });
    if (isAgreed) take(at, recipeId);
  };

  return {
    replace,

    choose: async at => {
      const recipeId = await visit(ROUTES.recipes);
      if (recipeId) await (cake.parts[at] ? replace : take)(at, recipeId);
    },

    remove: async at => {
      const isAgreed = await confirm({
        title: t('part.removeTitle', {name: cake.parts[at].name}),
        isGrave: true,
        confirm: t('common.remove'),
      });
      if (!isAgreed) return;
      changeCake(current => withoutPart(current, at));
      form.set(
        'ownServings',
        ownServings.filter((_, index) => index !== at),
      );
    },

    saveAsRecipe: form.action(async at => {
      const part = cake.parts[at];
      const name =
        title.trim() && title !== part.name
          ? `${part.name} (${title.trim()})`
          : t('part.adjustedName', {name: part.name});
      const ingredients = selectIngredientsById(store.getState());
      const made = recipeFromPart(
        freeName(name, selectRecipes(store.getState())),
        part,
        linesOfPart(cake.lines, at),
        ingredients,
      );
      const names = made.revived.map(ingredient => ingredient.name).join(', ');
      const isAgreed = await confirm({
        title: t('part.saveAsRecipe'),
        text: [
          t('part.saveText', {name: made.recipe.name}),
          names && t('part.reviveText', {names}),
        ]
          .filter(Boolean)
          .join(' '),
        confirm: t('common.save'),
      });
      if (!isAgreed) return;
      await store.dispatch(putRecipe(made));
      if (names)
        changeLines(lines => linkedToRevived(lines, made.revived, ingredients));
      toast(t('part.saved'));
    }),
  };
};

export default useRecipeSnapshots;
