import {useTranslation} from 'react-i18next';
import {UNIT_FAMILIES} from '../../domain/units/convert';
import useCurrencyChange from '../../hooks/useCurrencyChange';
import Columns from '../common/Columns';
import Section from '../common/Section';
import ChoiceRow from '../forms/ChoiceRow';
import NumberField from '../forms/NumberField';
import TextField from '../forms/TextField';
import UnitField from '../forms/UnitField';

const PackFields = ({form}) => {
  const {t} = useTranslation();
  const changeCurrency = useCurrencyChange(form);
  const {name, currency, packPrice} = form.values;
  const priceLabel = t('field.packPrice');
  return (
    <Section>
      <TextField
        {...form.field('name')}
        label={t('field.name')}
        autoFocus={!name}
      />
      <Columns>
        <NumberField
          {...form.field('packPrice')}
          label={t('field.inCurrency', {label: priceLabel, currency})}
        />
        <NumberField {...form.field('packQty')} label={t('field.packQty')} />
      </Columns>
      <UnitField
        {...form.field('packUnit')}
        label={t('field.packUnit')}
        families={UNIT_FAMILIES}
      />
      <ChoiceRow
        name="currency"
        label={t('field.currency')}
        text={currency}
        onPress={() =>
          changeCurrency('currency', [
            {name: 'packPrice', label: priceLabel, text: packPrice},
          ])
        }
      />
    </Section>
  );
};

export default PackFields;
