import {getIn} from 'formik';
import {useTranslation} from 'react-i18next';
import {usable} from '../../domain/forms/formFields';
import {exact, rounded} from '../../domain/numbers/exact';
import NumberField from './NumberField';

// Part of an hour is read back in minutes, since 1.30 is easily meant as 1:30.
const HoursField = ({form, name}) => {
  const {t} = useTranslation();
  const typed = usable(getIn(form.cast, name));
  const minutes = typed ? rounded(exact(typed).mul(60), 0).n : 0n;
  return (
    <NumberField
      {...form.field(name)}
      label={t('field.labourHours')}
      hint={
        minutes % 60n > 0n &&
        t('order.hoursAndMinutes', {
          hours: String(minutes / 60n),
          minutes: String(minutes % 60n),
        })
      }
    />
  );
};

export default HoursField;
