import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {priceOrder} from '../../domain/costing/orderPrice';
import {suggestedDueAt} from '../../domain/dates';
import {usable} from '../../domain/forms/formFields';
import {reuseSchema} from '../../domain/forms/recordForms';
import {exact} from '../../domain/numbers/exact';
import {
  reuseOrder,
  thenAndNow,
  withTodaysPrices,
} from '../../domain/orders/reuse';
import useForm from '../../hooks/useForm';
import useFormat from '../../hooks/useFormat';
import useRecord from '../../hooks/useRecord';
import {putOrder} from '../../store/commands/orders';
import {selectIngredientsById, selectSettings} from '../../store/selectors';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import Section from '../common/Section';
import TotalBar from '../common/TotalBar';
import ChipField from '../forms/ChipField';
import CustomerField from '../forms/CustomerField';
import DueField from '../forms/DueField';
import FormPage from '../forms/FormPage';
import NumberField from '../forms/NumberField';
import SaveFooter from '../forms/SaveFooter';
import CarryOver from './CarryOver';
import PriceComparison from './PriceComparison';

// `given` holds the customer, due date or servings, where already known.
const ReuseEditor = ({source, sourceLines, given}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const format = useFormat();
  const ingredients = useSelector(selectIngredientsById);
  const settings = useSelector(selectSettings);
  const customer = useRecord('customers', source.customerId);
  const [initialValues] = useState(() => ({
    customerId: given.customerId ?? null,
    dueAt: given.dueAt ?? suggestedDueAt(),
    servings: format.field(given.servings ?? source.servings),
    prices: null,
    keepsNotes: false,
    keepsPrice: false,
  }));
  const form = useForm(initialValues, reuseSchema);
  const {prices, keepsNotes, keepsPrice} = form.values;
  const servings = usable(form.cast.servings) ?? source.servings;
  const isResized = servings !== source.servings;

  const {comparison, chosen, figures} = useMemo(() => {
    const copy = reuseOrder(source, sourceLines, {
      servings,
      keepsNotes,
      keepsPrice,
    });
    const differences = thenAndNow(copy, ingredients, settings);
    const result =
      prices === 'today'
        ? withTodaysPrices(copy, ingredients, settings)
        : {
            ...copy,
            order: {
              ...copy.order,
              awaitsPriceChoice: Boolean(differences) && !prices,
            },
          };
    return {
      comparison: differences,
      chosen: result,
      figures: priceOrder(result.order, result.lines),
    };
  }, [
    source,
    sourceLines,
    servings,
    keepsNotes,
    keepsPrice,
    prices,
    ingredients,
    settings,
  ]);

  const create = form.onSave(async ({customerId, dueAt}) => {
    await dispatch(
      putOrder({...chosen, order: {...chosen.order, customerId, dueAt}}),
    );
    form.release();
    navigation.replace(ROUTES.order, {
      id: chosen.order.id,
      resizedFrom: source.servings,
    });
  });

  const priceLabel = t(
    chosen.order.agreedPrice === null ? 'cost.suggested' : 'field.agreedPrice',
  );
  // What she charged then, which only compares at the same size.
  const oldPrice =
    source.agreedPrice !== null && (!isResized || keepsPrice)
      ? exact(source.agreedPrice)
      : undefined;

  return (
    <FormPage
      footer={
        <>
          <TotalBar
            label={priceLabel}
            value={format.money(figures.price, source.currency)}
            testID="price-used"
          />
          <SaveFooter label={t('reuse.create')} onSave={create} />
        </>
      }>
      <Section title={source.title}>
        <AppText kind="detail">{`${customer.name} · ${format.day(source.dueAt.slice(0, 10))} · ${source.parts.map(part => part.name).join(', ')}`}</AppText>
        <CustomerField {...form.field('customerId')} />
        <DueField {...form.field('dueAt')} />
        <NumberField
          {...form.field('servings')}
          isWhole
          label={t('field.servings')}
        />
        {isResized ? (
          <Notice
            text={t('caution.resized', {
              from: format.servings(source.servings),
            })}
            testID="cost-resized"
          />
        ) : null}
        {figures.excluded.length ? (
          <Notice
            isGrave
            text={t('caution.excluded', {count: figures.excluded.length})}
            testID="cost-excluded"
          />
        ) : null}
        {comparison ? (
          <PriceComparison
            comparison={comparison}
            currency={source.currency}
            oldPrice={oldPrice}>
            <ChipField
              {...form.field('prices')}
              label={t('compare.question')}
              options={[
                {value: 'today', label: t('compare.useToday')},
                {value: 'old', label: t('compare.keepOld')},
              ]}
            />
          </PriceComparison>
        ) : null}
      </Section>
      <CarryOver form={form} source={source} />
    </FormPage>
  );
};

export default ReuseEditor;
