import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';
import useEntitlement from '../hooks/useEntitlement';
import RecoveryScreen from '../screens/RecoveryScreen';
import UnlockScreen from '../screens/UnlockScreen';
import {finishOpening, openRecords} from '../store/commands/launch';
import {selectSession} from '../store/selectors';
import AppNavigator from './AppNavigator';

// Shows the app once it is bought and its records are read.
const LaunchGate = () => {
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const isUnlocked = useEntitlement();
  const status = useSelector(state => selectSession(state).status);
  const blockedBy = useSelector(state => selectSession(state).blockedBy);

  useEffect(() => {
    if (status === 'opening') dispatch(openRecords());
    if (status === 'ready') dispatch(finishOpening());
  }, [dispatch, status]);

  // The colour of the launch screen, so that the two join up.
  if (isUnlocked === null || status === 'opening') {
    return <View style={[styles.fill, {backgroundColor: colors.primary}]} />;
  }
  if (!isUnlocked) return <UnlockScreen />;
  if (status === 'blocked') {
    return (
      <RecoveryScreen
        cause={blockedBy}
        onRetry={() => dispatch(openRecords())}
      />
    );
  }
  return <AppNavigator />;
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default LaunchGate;
