import {useTranslation} from 'react-i18next';
import Section from '../common/Section';
import NumberField from '../forms/NumberField';
import CostItems from './CostItems';

const DecorationFields = ({draft: {form, currency}}) => {
  const {t} = useTranslation();
  const inCurrency = label => t('field.inCurrency', {label, currency});
  return (
    <Section title={t('cost.decoration')}>
      {form.values.decorationItems.length ? null : (
        <NumberField
          {...form.field('decorationCost')}
          label={inCurrency(t('field.decorationCost'))}
        />
      )}
      <CostItems
        form={form}
        list="decorationItems"
        amount="cost"
        amountField={name => (
          <NumberField
            {...form.field(name)}
            label={inCurrency(t('items.cost'))}
          />
        )}
        total="decorationCost"
      />
    </Section>
  );
};

export default DecorationFields;
