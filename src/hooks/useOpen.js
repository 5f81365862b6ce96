import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

// Opens a screen. The second tap of a double tap finds this screen out of focus.
const useOpen = () => {
  const navigation = useNavigation();
  return useCallback(
    (route, params) => {
      if (navigation.isFocused()) navigation.push(route, params);
    },
    [navigation],
  );
};

export default useOpen;
