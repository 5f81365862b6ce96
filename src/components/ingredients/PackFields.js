import {useTranslation} from 'react-i18next';
import {UNIT_FAMILIES} from '../../domain/units/convert';
import useCurrencyChange from '../../hooks/useCurrencyChange';
import {selectIngredients} from '../../store/selectors';
import AppText from '../common/AppText';
import Columns from '../common/Columns';
import Section from '../common/Section';
import ChoiceRow from '../forms/ChoiceRow';
import NameField from '../forms/NameField';
import NumberField from '../forms/NumberField';
import UnitField from '../forms/UnitField';

const PackFields = ({form, id}) => {
  const {t} = useTranslation();
  const changeCurrency = useCurrencyChange(form);
  const {name, currency, packPrice} = form.values;
  const priceLabel = t('field.packPrice');
  return (
    <Section>
      <NameField form={form} selectPeers={selectIngredients} id={id} />
      <Columns>
        <NumberField
          {...form.field('packPrice')}
          autoFocus={Boolean(name) && !packPrice}
          label={t('field.inCurrency', {label: priceLabel, currency})}
        />
        <NumberField {...form.field('packQty')} label={t('field.packQty')} />
      </Columns>
      <AppText kind="strong">{t('field.packUnit')}</AppText>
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
