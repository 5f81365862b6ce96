import {StyleSheet, View} from 'react-native';
import {TAP_SIZE} from '../../constants/theme';
import AppText from '../common/AppText';
import Glyph from '../common/Glyph';
import memoButton from './memoButton';
import Tappable from './Tappable';

const LinkButton = ({label, icon, tone = 'link', onPress, ...props}) => (
  <Tappable onPress={onPress} style={styles.button} {...props}>
    <View style={styles.content}>
      {icon ? <Glyph name={icon} size={20} tone={tone} /> : null}
      <AppText kind="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TAP_SIZE,
    minWidth: TAP_SIZE,
    justifyContent: 'center',
    paddingRight: 12,
  },
  content: {flexDirection: 'row', alignItems: 'center', gap: 6},
  label: {flexShrink: 1},
});

export default memoButton(LinkButton);
