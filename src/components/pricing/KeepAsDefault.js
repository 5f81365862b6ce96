import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {usable} from '../../domain/forms/formFields';
import {STORED_ZERO} from '../../domain/numbers/exact';
import useFormat from '../../hooks/useFormat';
import usePrompts from '../../hooks/usePrompts';
import {putSettings} from '../../store/commands/settings';
import {selectSettings} from '../../store/selectors';
import LinkButton from '../buttons/LinkButton';

// Offers to make the form's `field` the value of `setting`, where it is not.
const KeepAsDefault = ({draft: {form, currency}, field, setting}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const {toast} = usePrompts();
  const settings = useSelector(selectSettings);
  const value = usable(form.cast[field]);
  if (
    !value ||
    value === STORED_ZERO ||
    value === settings[setting] ||
    currency !== settings.defaultCurrency
  ) {
    return null;
  }

  const keep = form.action(async () => {
    await dispatch(putSettings({[setting]: value}));
    toast(t('defaults.kept'));
  });

  return (
    <LinkButton
      icon="pin-outline"
      label={t(`defaults.${setting}`, {amount: format.money(value, currency)})}
      onPress={keep}
      testID={`keep-${setting}`}
    />
  );
};

export default KeepAsDefault;
