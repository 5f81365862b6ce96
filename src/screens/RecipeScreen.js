import {useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import DeleteButton from '../components/buttons/DeleteButton';
import Columns from '../components/common/Columns';
import RoundingRow from '../components/common/RoundingRow';
import Section from '../components/common/Section';
import FormPage from '../components/forms/FormPage';
import NameField from '../components/forms/NameField';
import NotesField from '../components/forms/NotesField';
import NumberField from '../components/forms/NumberField';
import SaveFooter from '../components/forms/SaveFooter';
import RecipeLines from '../components/recipes/RecipeLines';
import RecipeTotals from '../components/recipes/RecipeTotals';
import {
  costByCurrency,
  countExcluded,
  pricedFrom,
} from '../domain/costing/lineCost';
import {usable} from '../domain/forms/formFields';
import {recipeSchema, recipeViewSchema} from '../domain/forms/recordForms';
import {exact} from '../domain/numbers/exact';
import useFields from '../hooks/useFields';
import useForm from '../hooks/useForm';
import useFormat from '../hooks/useFormat';
import useOpeningRecord from '../hooks/useOpeningRecord';
import {putRecipe, removeRecipe} from '../store/commands/recipes';
import {
  selectIngredientsById,
  selectRecipeLines,
  selectRecipes,
} from '../store/selectors';

const NO_VIEW = {viewServings: ''};

const RecipeScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const ingredients = useSelector(selectIngredientsById);
  const {record, isNew} = useOpeningRecord('recipes', {
    baseServings: null,
    notes: '',
  });
  const [openingLines] = useState(
    useSelector(state => selectRecipeLines(state, record.id)),
  );
  const [lines, setLines] = useState(openingLines);
  const [initialValues] = useState(() => ({
    name: record.name,
    baseServings: format.field(record.baseServings),
    notes: record.notes,
  }));
  const form = useForm(initialValues, recipeSchema, lines !== openingLines);
  const servingsInput = useRef(null);
  const focusServings = useCallback(() => servingsInput.current.focus(), []);

  // Looking at another size is not an edit, so it has fields of its own.
  const view = useFields(NO_VIEW, recipeViewSchema);
  const base = usable(form.cast.baseServings);
  const shown = base && (usable(view.cast.viewServings) ?? base);
  const scale = useMemo(
    () => (base ? exact(shown).div(base) : exact(1)),
    [base, shown],
  );
  const priced = useMemo(
    () =>
      lines.map(line => pricedFrom(line, ingredients.get(line.ingredientId))),
    [lines, ingredients],
  );
  const totals = useMemo(() => costByCurrency(priced, scale), [priced, scale]);

  const save = form.onSave(async fields => {
    await dispatch(putRecipe({recipe: {id: record.id, ...fields}, lines}));
    form.close(record.id);
  });

  return (
    <FormPage
      footer={
        <>
          <RecipeTotals
            totals={totals}
            excludedCount={countExcluded(priced)}
            servings={shown}
          />
          <SaveFooter onSave={save} />
        </>
      }>
      <Section>
        <NameField
          form={form}
          selectPeers={selectRecipes}
          id={record.id}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={focusServings}
        />
        <Columns>
          <NumberField
            {...form.field('baseServings')}
            ref={servingsInput}
            isWhole
            label={t('field.baseServings')}
          />
          {lines.length ? (
            <NumberField
              {...view.field('viewServings')}
              isWhole
              label={t('field.viewServings')}
            />
          ) : null}
        </Columns>
      </Section>
      <Section
        title={
          shown
            ? t('recipe.linesFor', {servings: format.servings(shown)})
            : t('cost.ingredients')
        }>
        <RecipeLines
          lines={priced}
          scale={scale}
          baseServings={base}
          changeLines={setLines}
        />
        {totals.map(({currency, costs, total}) => (
          <RoundingRow
            key={currency}
            rows={costs}
            total={total}
            currency={currency}
          />
        ))}
      </Section>
      <Section>
        <NotesField {...form.field('notes')} />
        {isNew ? null : (
          <DeleteButton
            form={form}
            label={t('recipe.delete')}
            name={record.name}
            text={t('recipe.deleteText')}
            command={removeRecipe(record.id)}
          />
        )}
      </Section>
    </FormPage>
  );
};

export default RecipeScreen;
