import {StyleSheet, View} from 'react-native';
import {TAP_SIZE} from '../../constants/theme';
import Tappable from '../buttons/Tappable';
import AppText from '../common/AppText';
import Glyph from '../common/Glyph';

const TickBox = ({label, detail, isTicked, onChange, testID}) => (
  <Tappable
    role="checkbox"
    aria-checked={isTicked}
    onPress={() => onChange(!isTicked)}
    style={styles.box}
    testID={testID}>
    <View style={styles.content}>
      <Glyph
        name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        tone={isTicked ? 'link' : 'muted'}
      />
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {detail ? (
          <AppText kind="detail" numberOfLines={6}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  box: {minHeight: TAP_SIZE, justifyContent: 'center', paddingVertical: 4},
  content: {flexDirection: 'row', gap: 12},
  texts: {flex: 1, paddingTop: 2},
});

export default TickBox;
