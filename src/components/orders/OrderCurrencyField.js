import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {costText} from '../../domain/forms/orderForm';
import {defaultCostsIn} from '../../domain/orders/orderRecord';
import useCurrencyChange from '../../hooks/useCurrencyChange';
import useFormat from '../../hooks/useFormat';
import usePrompts from '../../hooks/usePrompts';
import {selectSettings} from '../../store/selectors';
import ChoiceRow from '../forms/ChoiceRow';

const COST_FIELDS = ['hourlyRate', 'decorationCost', 'overheadCost'];

const OrderCurrencyField = ({draft: {base, form, currency}, isNew}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {ask} = usePrompts();
  const settings = useSelector(selectSettings);
  const changeCurrency = useCurrencyChange(form);
  const {values} = form;

  const defaultText = (name, code) => {
    const value = defaultCostsIn(code, settings)[name];
    return value && costText(value, code, format);
  };

  const change = async () => {
    if (base.payments.length) {
      ask({
        title: t('field.currency'),
        text: t('problem.currencyHasPayments'),
        cancel: null,
      });
      return;
    }
    // On a new order, the defaults that she has not touched follow the currency.
    const untouched = COST_FIELDS.filter(
      name => isNew && values[name] === defaultText(name, currency),
    );
    const amounts = [
      ...COST_FIELDS.filter(name => !untouched.includes(name)).map(name => ({
        name,
        label: t(`field.${name}`),
        text: values[name],
      })),
      ...values.decorationItems.map(({label, cost}, at) => ({
        name: `decorationItems.${at}.cost`,
        label: label || t('field.decorationCost'),
        text: cost,
      })),
    ];
    const note = values.agreedPrice.trim() && t('currencyChange.clearsPrice');
    const chosen = await changeCurrency('currency', amounts, note);
    if (!chosen) return;
    untouched.forEach(name => form.set(name, defaultText(name, chosen)));
    ['agreedPrice', 'pricePerServing', 'monthlyCosts'].forEach(name =>
      form.set(name, ''),
    );
  };

  return (
    <ChoiceRow
      name="currency"
      label={t('field.currency')}
      text={currency}
      onPress={change}
    />
  );
};

export default OrderCurrencyField;
