import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import usePrompts from './usePrompts';

// Asks before the back arrow, gesture or button drops unsaved changes. Call the
// returned function first when the screen itself means to close.
const useLeaveGuard = hasChanges => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirm} = usePrompts();
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    const mayLeave =
      isReleased.current ||
      (await confirm({
        title: t('leave.title'),
        text: t('leave.text'),
        isGrave: true,
        confirm: t('leave.discard'),
        cancel: t('leave.stay'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
};

export default useLeaveGuard;
