import {useTranslation} from 'react-i18next';
import {isFinished} from '../../domain/orders/stages';
import Problem from '../../domain/Problem';
import Section from '../common/Section';
import ChoiceRow from '../forms/ChoiceRow';
import CustomerField from '../forms/CustomerField';
import DueField from '../forms/DueField';
import NumberField from '../forms/NumberField';
import TextField from '../forms/TextField';
import OrderCurrencyField from './OrderCurrencyField';

const RECIPE_NEEDED = new Problem('required');

const OrderBasics = ({draft, snapshots, isNew, children}) => {
  const {t} = useTranslation();
  const {base, form, cake} = draft;
  const failedSaves = cake.parts.length ? 0 : form.failedSaves;
  return (
    <Section>
      {children}
      <CustomerField {...form.field('customerId')} />
      {cake.parts.length > 1 ? null : (
        <ChoiceRow
          name="recipeId"
          label={t('field.recipeId')}
          text={cake.parts[0]?.name}
          problem={failedSaves ? RECIPE_NEEDED : null}
          failedSaves={failedSaves}
          onPress={() => snapshots.choose(0)}
        />
      )}
      <TextField {...form.field('title')} label={t('field.title')} />
      <NumberField
        {...form.field('servings')}
        isWhole
        label={t('field.servings')}
      />
      <DueField
        {...form.field('dueAt')}
        warnsIfPast={!isFinished(base.order.stage)}
      />
      <OrderCurrencyField draft={draft} isNew={isNew} />
    </Section>
  );
};

export default OrderBasics;
