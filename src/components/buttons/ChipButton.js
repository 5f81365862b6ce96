import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {TAP_SIZE} from '../../constants/theme';
import AppText from '../common/AppText';
import memoButton from './memoButton';
import Tappable from './Tappable';

// With `isChosen` set either way it is one of a set of choices.
const ChipButton = ({label, isChosen, onPress, ...props}) => {
  const {colors} = useTheme();
  const look = isChosen
    ? {backgroundColor: colors.selection, borderColor: colors.link}
    : {backgroundColor: colors.surface, borderColor: colors.line};
  return (
    <Tappable
      borderless
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.target}
      {...props}>
      <View style={[styles.chip, look]}>
        <AppText style={styles.label}>{label}</AppText>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: TAP_SIZE,
    minWidth: TAP_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: TAP_SIZE / 2,
  },
  chip: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: 19,
  },
  label: {fontSize: 14, textAlign: 'center'},
});

export default memoButton(ChipButton);
