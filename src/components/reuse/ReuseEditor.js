import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {exact} from '../../domain/numbers/exact';
import {isUnderSuggestion} from '../../domain/orders/heldPrice';
import useCautions from '../../hooks/useCautions';
import useFormat from '../../hooks/useFormat';
import usePriceQuestion from '../../hooks/usePriceQuestion';
import useRecord from '../../hooks/useRecord';
import useReuseDraft from '../../hooks/useReuseDraft';
import {putOrder} from '../../store/commands/orders';
import AppText from '../common/AppText';
import Section from '../common/Section';
import ChipField from '../forms/ChipField';
import CustomerField from '../forms/CustomerField';
import DueField from '../forms/DueField';
import FormPage from '../forms/FormPage';
import NumberField from '../forms/NumberField';
import TextField from '../forms/TextField';
import Cautions from '../pricing/Cautions';
import PriceBar from '../pricing/PriceBar';
import CarryOver from './CarryOver';
import EditedRecipeNote from './EditedRecipeNote';
import PriceComparison from './PriceComparison';

const ReuseEditor = ({source, sourceLines, given}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const format = useFormat();
  const askAboutPrice = usePriceQuestion();
  const customer = useRecord('customers', source.customerId);
  const {form, cake, comparison, figures, isResized} = useReuseDraft(
    source,
    sourceLines,
    given,
  );
  const {order} = cake;
  const cautions = useCautions()(cake, figures);

  const create = form.onSave(async ({customerId, title, dueAt, prices}) => {
    const isOutgrown = isResized
      ? order.agreedPrice !== null
      : prices === 'today' && isUnderSuggestion(order, figures);
    const agreedPrice = isOutgrown
      ? await askAboutPrice(order, figures, source.servings)
      : order.agreedPrice;
    if (agreedPrice === undefined) return;
    await dispatch(
      putOrder({
        ...cake,
        order: {...order, customerId, title, dueAt, agreedPrice},
      }),
    );
    form.release();
    navigation.replace(ROUTES.order, {id: order.id});
  });

  // What she charged then compares only at the same size.
  const oldPrice =
    source.agreedPrice !== null && !isResized
      ? exact(source.agreedPrice)
      : undefined;
  const recipeNames = source.parts.map(part => part.name).join(', ');

  return (
    <FormPage
      footer={
        <PriceBar
          order={order}
          figures={figures}
          cautions={cautions}
          hasOldPrices={order.awaitsPriceChoice}
          label={t('reuse.create')}
          onSave={create}
        />
      }>
      <Section title={source.title}>
        <AppText kind="detail">
          {[
            customer.name,
            format.day(source.dueAt.slice(0, 10)),
            recipeNames,
          ].join(' · ')}
        </AppText>
        <CustomerField {...form.field('customerId')} />
        <DueField {...form.field('dueAt')} />
        <TextField {...form.field('title')} label={t('field.title')} />
        <NumberField
          {...form.field('servings')}
          isWhole
          label={t('field.servings')}
        />
        {comparison ? (
          <PriceComparison
            comparison={comparison}
            currency={order.currency}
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
        <Cautions cautions={cautions} />
        {order.parts.map((part, at) => (
          <EditedRecipeNote key={at} part={part} />
        ))}
      </Section>
      <CarryOver form={form} source={source} />
    </FormPage>
  );
};

export default ReuseEditor;
