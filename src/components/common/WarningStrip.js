import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GUTTER, PINNED_TEXT_SCALE} from '../../constants/theme';
import AppText from './AppText';

// A line of warning above a pinned total.
const WarningStrip = ({text, isGrave, testID}) => {
  const {colors} = useTheme();
  return (
    <AppText
      kind="detail"
      tone={isGrave ? 'error' : 'link'}
      maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      style={[
        styles.strip,
        {backgroundColor: isGrave ? colors.errorNotice : colors.notice},
      ]}
      testID={testID}>
      {text}
    </AppText>
  );
};

const styles = StyleSheet.create({
  strip: {paddingHorizontal: GUTTER, paddingVertical: 4, fontWeight: 'bold'},
});

export default WarningStrip;
