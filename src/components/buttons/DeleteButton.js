import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import usePrompts from '../../hooks/usePrompts';
import ActionButton from './ActionButton';

// Asks, dispatches `command`, and closes the form.
const DeleteButton = ({form, name, text, rows, command, label}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {confirm} = usePrompts();

  const remove = form.action(async () => {
    const question = {
      title: t('common.deleteTitle', {name}),
      text,
      rows,
      isGrave: true,
      confirm: t('common.delete'),
    };
    if (!(await confirm(question))) return;
    await dispatch(command);
    form.close();
  });

  return (
    <ActionButton
      tone="error"
      label={label}
      onPress={remove}
      testID="form-delete"
    />
  );
};

export default DeleteButton;
