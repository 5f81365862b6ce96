import {StyleSheet, View} from 'react-native';
import {TouchableRipple, useTheme} from 'react-native-paper';
import {GUTTER, TAP_SIZE} from '../../constants/theme';
import AppText from './AppText';

// A bold name over grey detail, with an amount on the right.
const ListRow = ({
  title,
  amount,
  detail,
  children,
  isInset,
  onPress,
  testID,
}) => {
  const {colors} = useTheme();
  return (
    <TouchableRipple
      role="button"
      onPress={onPress}
      testID={testID}
      style={[
        styles.row,
        isInset && styles.inset,
        {backgroundColor: colors.surface, borderColor: colors.bar},
      ]}>
      <View style={styles.body}>
        <View style={styles.top}>
          <AppText kind="strong" style={styles.title} numberOfLines={3}>
            {title}
          </AppText>
          {amount ? <AppText style={styles.amount}>{amount}</AppText> : null}
        </View>
        {detail ? (
          <AppText kind="detail" numberOfLines={3}>
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: TAP_SIZE,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderBottomWidth: 1,
  },
  inset: {
    paddingHorizontal: 0,
    paddingVertical: 8,
    borderBottomWidth: 0,
    borderTopWidth: 1,
  },
  body: {gap: 3},
  top: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  title: {flexGrow: 1, flexShrink: 1, flexBasis: '50%'},
  amount: {
    marginLeft: 'auto',
    flexShrink: 1,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});

export default ListRow;
