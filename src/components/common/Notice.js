import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import AppText from './AppText';
import Glyph from './Glyph';

const Notice = ({text, isGrave, children, testID}) => {
  const {colors} = useTheme();
  const tone = isGrave ? 'error' : 'link';
  return (
    <View
      style={[
        styles.box,
        {backgroundColor: isGrave ? colors.errorNotice : colors.notice},
      ]}>
      <View style={styles.lead}>
        <Glyph name="alert-circle-outline" size={20} tone={tone} />
        <AppText tone={tone} style={styles.text} testID={testID}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {borderRadius: 8, padding: 12, gap: 6},
  lead: {flexDirection: 'row', gap: 8},
  text: {flex: 1},
});

export default Notice;
