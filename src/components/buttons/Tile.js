import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import AppText from '../common/AppText';
import Glyph from '../common/Glyph';
import memoButton from './memoButton';
import Tappable from './Tappable';

const LEAST_WIDTH = 74;

// An icon above a bold label. Tiles share a row, and wrap when the text is large.
const Tile = ({icon, label, isOutlined, onPress, ...props}) => {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  return (
    <Tappable
      borderless
      onPress={onPress}
      style={[
        styles.tile,
        {
          minWidth: LEAST_WIDTH * fontScale,
          backgroundColor: colors.surface,
          borderColor: isOutlined ? colors.line : colors.surface,
        },
      ]}
      {...props}>
      <View style={styles.content}>
        <Glyph name={icon} size={26} />
        <AppText kind="strong" style={styles.label}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    paddingVertical: 10,
    paddingHorizontal: 2,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 16,
  },
  content: {alignItems: 'center', gap: 2},
  label: {fontSize: 12, textAlign: 'center'},
});

export default memoButton(Tile);
