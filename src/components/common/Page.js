import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

// A screen's frame: its content, then a pinned footer, clear of the home bar.
const Page = ({children, footer}) => {
  const {colors} = useTheme();
  const {bottom, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {
          paddingLeft: left,
          paddingRight: right,
          backgroundColor: colors.background,
        },
      ]}>
      <View style={styles.fill}>{children}</View>
      <View
        style={[
          {paddingBottom: bottom},
          footer && {backgroundColor: colors.surface},
        ]}>
        {footer}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default Page;
