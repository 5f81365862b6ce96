import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {awaitReply} from './pendingReplies';

// `visit(route, params)` opens a screen above this one, so that its draft stays,
// and resolves with that screen's reply, or undefined if she went back.
const useVisit = () => {
  const navigation = useNavigation();
  return useCallback(
    async (route, params) =>
      navigation.isFocused()
        ? awaitReply(replyTo => navigation.push(route, {...params, replyTo}))
        : undefined,
    [navigation],
  );
};

export default useVisit;
