import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usable} from '../../domain/forms/formFields';
import {exact} from '../../domain/numbers/exact';
import {neatPricesAbove, payable} from '../../domain/numbers/money';
import useFormat from '../../hooks/useFormat';
import useLinkedField from '../../hooks/useLinkedField';
import ChipButton from '../buttons/ChipButton';
import LinkButton from '../buttons/LinkButton';
import AppText from '../common/AppText';
import Cluster from '../common/Cluster';
import Columns from '../common/Columns';
import NumberField from '../forms/NumberField';

const AgreedPriceFields = ({draft: {form, figures, currency}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [isPerServing, setIsPerServing] = useState(false);
  const each = usable(form.cast.pricePerServing);
  const servings = usable(form.cast.servings);
  const total =
    each && servings && payable(exact(each).mul(servings), currency);
  const agreed = useLinkedField(
    form,
    'agreedPrice',
    'pricePerServing',
    total && format.moneyField(total, currency),
  );
  const neatPrices = figures ? neatPricesAbove(figures.suggested) : [];

  return (
    <>
      <Columns>
        <NumberField
          {...agreed}
          label={t('field.agreedPrice')}
          hint={t('order.agreedHint')}
        />
        {isPerServing ? (
          <NumberField
            {...form.field('pricePerServing')}
            autoFocus
            label={t('field.pricePerServing')}
          />
        ) : null}
      </Columns>
      <Cluster>
        {neatPrices.length ? (
          <AppText kind="detail">{t('order.roundUp')}</AppText>
        ) : null}
        {neatPrices.map(price => (
          <ChipButton
            key={price.toFraction()}
            label={format.number(price)}
            onPress={() =>
              agreed.onChange(agreed.name, format.moneyField(price, currency))
            }
            testID="price-neat"
          />
        ))}
      </Cluster>
      {isPerServing ? null : (
        <LinkButton
          icon="account-multiple-outline"
          label={t('order.perServing')}
          onPress={() => setIsPerServing(true)}
          testID="price-per-serving"
        />
      )}
    </>
  );
};

export default AgreedPriceFields;
