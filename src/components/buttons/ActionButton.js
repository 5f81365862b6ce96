import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {TAP_SIZE} from '../../constants/theme';
import AppText from '../common/AppText';
import memoButton from './memoButton';
import Tappable from './Tappable';

// Orange if `isMain`, else outlined. Unlike Paper's Button, its label wraps.
const ActionButton = ({label, isMain, tone, onPress, testID}) => {
  const {colors} = useTheme();
  const look = isMain
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {backgroundColor: colors.surface, borderColor: colors.line};
  return (
    <Tappable onPress={onPress} style={[styles.button, look]} testID={testID}>
      <AppText
        kind="strong"
        tone={tone ?? (isMain ? 'text' : 'link')}
        style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TAP_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: 4,
  },
  label: {
    fontSize: 14,
    letterSpacing: 0.5,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
});

export default memoButton(ActionButton);
