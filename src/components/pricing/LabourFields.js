import {useTranslation} from 'react-i18next';
import {hoursOf} from '../../domain/costing/orderPrice';
import useFormat from '../../hooks/useFormat';
import Columns from '../common/Columns';
import FigureRow from '../common/FigureRow';
import Section from '../common/Section';
import HoursField from '../forms/HoursField';
import NumberField from '../forms/NumberField';
import CostItems from './CostItems';
import KeepAsDefault from './KeepAsDefault';

const LabourFields = ({draft}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {form, order, currency} = draft;
  const isItemised = form.values.labourItems.length > 0;
  return (
    <Section title={t('cost.labour')}>
      <Columns>
        {isItemised ? null : <HoursField form={form} name="labourHours" />}
        <NumberField
          {...form.field('hourlyRate')}
          label={t('field.ratePerHour', {currency})}
        />
      </Columns>
      <CostItems
        form={form}
        list="labourItems"
        amount="hours"
        amountField={name => <HoursField form={form} name={name} />}
        total="labourHours"
      />
      {isItemised && order ? (
        <FigureRow
          isStrong
          label={t('items.totalHours')}
          value={format.hoursField(hoursOf(order))}
          testID="labour-hours"
        />
      ) : null}
      <KeepAsDefault
        draft={draft}
        field="hourlyRate"
        setting="defaultHourlyRate"
      />
    </Section>
  );
};

export default LabourFields;
