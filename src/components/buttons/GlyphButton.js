import {StyleSheet} from 'react-native';
import {TAP_SIZE} from '../../constants/theme';
import Glyph from '../common/Glyph';
import memoButton from './memoButton';
import Tappable from './Tappable';

const GlyphButton = ({icon, label, onPress, testID}) => (
  <Tappable
    borderless
    aria-label={label}
    onPress={onPress}
    style={styles.button}
    testID={testID}>
    <Glyph name={icon} size={24} />
  </Tappable>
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

export default memoButton(GlyphButton);
