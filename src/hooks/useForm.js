import {useNavigation} from '@react-navigation/native';
import useAction from './useAction';
import useFields from './useFields';
import useLeaveGuard from './useLeaveGuard';
import useReply from './useReply';

// Fields that make up a screen. `hasOtherChanges` covers edits kept outside them.
const useForm = (initialValues, schemaFor, hasOtherChanges = false) => {
  const navigation = useNavigation();
  const fields = useFields(initialValues, schemaFor);
  const hasChanges = fields.dirty || hasOtherChanges;
  const release = useLeaveGuard(hasChanges);
  const reply = useReply();
  const guarded = useAction();

  // A screen that is sliding away can still be tapped.
  const action = run =>
    guarded((...values) =>
      navigation.isFocused() ? run(...values) : undefined,
    );

  return {
    ...fields,
    hasChanges,
    action,
    release,
    onSave: save => action(() => fields.check() && save(fields.cast)),
    close: value => {
      release();
      reply(value);
    },
  };
};

export default useForm;
