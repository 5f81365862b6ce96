import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import ActionButton from '../components/buttons/ActionButton';
import Footer from '../components/common/Footer';
import Section from '../components/common/Section';
import ChoiceRow from '../components/forms/ChoiceRow';
import FormPage from '../components/forms/FormPage';
import FractionKeys from '../components/forms/FractionKeys';
import NumberField from '../components/forms/NumberField';
import UnitField from '../components/forms/UnitField';
import Equivalents from '../components/lines/Equivalents';
import LineCost from '../components/lines/LineCost';
import LineWarning from '../components/lines/LineWarning';
import {ROUTES} from '../constants/routes';
import {exact} from '../domain/numbers/exact';
import {RECORDS} from '../domain/rules/recordRules';
import {familiesFor} from '../domain/units/convert';
import useFormat from '../hooks/useFormat';
import useLineDraft from '../hooks/useLineDraft';
import usePrompts from '../hooks/usePrompts';
import useRecord from '../hooks/useRecord';
import useVisit from '../hooks/useVisit';
import {rememberUnit} from '../store/commands/ingredients';

// Edits one line of a recipe or order draft, and replies with it.
const LineScreen = ({route}) => {
  const {
    line: opening,
    scale: scaleText = 1,
    servings,
    currency,
    isFrozen,
  } = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const visit = useVisit();
  const {confirm} = usePrompts();
  const scale = exact(scaleText);
  const {form, line, amount, setPriced, chooseUnit, restate, swapTo} =
    useLineDraft(opening, scale, isFrozen);
  const ingredient = useRecord('ingredients', line.ingredientId);
  const isNew = !opening.amount;
  const amountField = form.field('amount');

  const chooseIngredient = async () => {
    const id = await visit(ROUTES.ingredients);
    if (id) swapTo(id);
  };

  const remove = form.action(async () => {
    const question = {
      title: t('line.removeTitle', {name: line.ingredientName}),
      isGrave: true,
      confirm: t('common.remove'),
    };
    if (await confirm(question)) form.close({isRemoved: true});
  });

  const finish = wantsAnother =>
    form.onSave(() => {
      // An amount typed at a small size can be too large at the recipe's own.
      RECORDS.orderLines.rules.amount(line.amount);
      if (
        ingredient &&
        ingredient.lastUnit !== line.unit &&
        (isNew || line.unit !== opening.unit)
      ) {
        // Only a convenience, so its failure must not hold up the line.
        dispatch(rememberUnit(ingredient.id, line.unit)).catch(() => {});
      }
      form.close({line, wantsAnother});
    });

  return (
    <FormPage
      footer={
        <>
          <LineCost line={line} scale={scale} currency={currency} />
          <Footer>
            {isNew ? (
              <ActionButton
                label={t('line.addAnother')}
                onPress={finish(true)}
                testID="line-next"
              />
            ) : (
              <ActionButton
                tone="error"
                label={t('common.remove')}
                onPress={remove}
                testID="form-delete"
              />
            )}
            <ActionButton
              isMain
              label={t('common.done')}
              onPress={finish(false)}
              testID="form-save"
            />
          </Footer>
        </>
      }>
      <Section>
        <ChoiceRow
          name="ingredientId"
          label={t('field.ingredientId')}
          text={line.ingredientName}
          hint={ingredient ? null : t('line.ingredientGone')}
          onPress={chooseIngredient}
        />
        <NumberField
          {...amountField}
          autoFocus={isNew}
          label={
            servings
              ? t('field.amountFor', {servings: format.servings(servings)})
              : t('field.amount')
          }
          extras={<FractionKeys {...amountField} />}
        />
        <UnitField
          {...form.field('unit')}
          onChange={chooseUnit}
          label={t('field.unit')}
          families={familiesFor(line.basis ?? {packUnit: line.unit})}
        />
        <LineWarning
          line={line}
          currency={currency}
          onChange={setPriced}
          onSwap={chooseIngredient}
        />
      </Section>
      {amount ? (
        <Equivalents
          amount={amount}
          unit={line.unit}
          density={line.basis?.densityGPerMl}
          onRestate={restate}
        />
      ) : null}
    </FormPage>
  );
};

export default LineScreen;
