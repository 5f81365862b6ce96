import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GUTTER, PINNED_TEXT_SCALE} from '../../constants/theme';
import AppText from './AppText';

const TotalBar = ({label, value, detail, testID}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.bar, {backgroundColor: colors.bar}]}>
      <AppText
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        kind="strong"
        style={styles.label}>
        {label}
      </AppText>
      <AppText
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        kind="figure"
        style={styles.value}
        testID={testID}>
        {value}
      </AppText>
      {detail ? (
        <AppText
          kind="detail"
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          style={styles.detail}
          testID={`${testID}-detail`}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  label: {flexShrink: 1},
  detail: {width: '100%', textAlign: 'right'},
  value: {marginLeft: 'auto', flexShrink: 1, textAlign: 'right'},
});

export default TotalBar;
