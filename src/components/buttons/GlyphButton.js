import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {TAP_SIZE} from '../../constants/theme';
import Glyph from '../common/Glyph';

const GlyphButton = ({icon, label, onPress, testID}) => (
  <TouchableRipple
    borderless
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    style={styles.button}
    testID={testID}>
    <Glyph name={icon} size={24} />
  </TouchableRipple>
);

const styles = StyleSheet.create({
  button: {
    width: TAP_SIZE,
    height: TAP_SIZE,
    borderRadius: TAP_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default GlyphButton;
