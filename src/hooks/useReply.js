import {useNavigation, useRoute} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {sendReply} from './pendingReplies';

// `reply(value)` closes this screen and answers whoever visited it.
const useReply = () => {
  const navigation = useNavigation();
  const replyTo = useRoute().params?.replyTo;
  useEffect(() => () => sendReply(replyTo, undefined), [replyTo]);
  return useCallback(
    value => {
      if (!navigation.isFocused()) return;
      navigation.goBack();
      sendReply(replyTo, value);
    },
    [navigation, replyTo],
  );
};

export default useReply;
