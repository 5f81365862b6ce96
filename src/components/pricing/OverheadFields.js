import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {markupFor} from '../../domain/costing/earnings';
import {usable} from '../../domain/forms/formFields';
import {exact, roundedRatio} from '../../domain/numbers/exact';
import {shownPlaces} from '../../domain/numbers/money';
import useFormat from '../../hooks/useFormat';
import useLinkedField from '../../hooks/useLinkedField';
import LinkButton from '../buttons/LinkButton';
import AppText from '../common/AppText';
import Columns from '../common/Columns';
import Section from '../common/Section';
import NumberField from '../forms/NumberField';
import KeepAsDefault from './KeepAsDefault';

const OverheadFields = ({draft}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [isWorkingOut, setIsWorkingOut] = useState(false);
  const {form, currency} = draft;
  const [monthly, orders, margin] = [
    'monthlyCosts',
    'ordersPerMonth',
    'marginPct',
  ].map(name => usable(form.cast[name]));
  const share =
    monthly &&
    orders &&
    roundedRatio(exact(monthly), exact(orders), shownPlaces(currency));
  const overhead = useLinkedField(
    form,
    'overheadCost',
    'monthlyCosts',
    share && format.moneyField(share, currency),
  );

  return (
    <Section title={t('order.overheadAndMargin')}>
      <Columns>
        <NumberField
          {...overhead}
          label={t('field.inCurrency', {
            label: t('field.overheadCost'),
            currency,
          })}
        />
        <NumberField
          {...form.field('marginPct')}
          label={t('field.marginPct')}
          hint={
            margin &&
            t('order.markup', {
              margin: `${format.number(margin)}%`,
              markup: format.percent(markupFor(margin)),
            })
          }
        />
      </Columns>
      {isWorkingOut ? (
        <>
          <AppText kind="detail">{t('order.overheadHint')}</AppText>
          <Columns>
            <NumberField
              {...form.field('monthlyCosts')}
              label={t('field.monthlyCosts')}
            />
            <NumberField
              {...form.field('ordersPerMonth')}
              label={t('field.ordersPerMonth')}
            />
          </Columns>
        </>
      ) : (
        <LinkButton
          icon="calculator-variant-outline"
          label={t('order.workOutOverhead')}
          onPress={() => setIsWorkingOut(true)}
          testID="overhead-work-out"
        />
      )}
      <KeepAsDefault
        draft={draft}
        field="overheadCost"
        setting="defaultOverhead"
      />
    </Section>
  );
};

export default OverheadFields;
