import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GUTTER, TAP_SIZE} from '../../constants/theme';
import Tappable from '../buttons/Tappable';
import AppText from './AppText';

// A bold name over grey detail, with an amount and its caption on the right.
const ListRow = ({
  title,
  amount,
  detail,
  caption,
  children,
  isInset,
  onPress,
  testID,
}) => {
  const {colors} = useTheme();
  return (
    <Tappable
      onPress={onPress}
      testID={testID}
      style={[
        styles.row,
        isInset && styles.inset,
        {backgroundColor: colors.surface, borderColor: colors.bar},
      ]}>
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText kind="strong" style={styles.lead} numberOfLines={3}>
            {title}
          </AppText>
          {amount ? <AppText style={styles.amount}>{amount}</AppText> : null}
        </View>
        {detail ? (
          <View style={styles.line}>
            <AppText kind="detail" style={styles.lead} numberOfLines={3}>
              {detail}
            </AppText>
            {caption ? (
              <AppText kind="detail" style={styles.amount}>
                {caption}
              </AppText>
            ) : null}
          </View>
        ) : null}
        {children}
      </View>
    </Tappable>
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
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  lead: {flexGrow: 1, flexShrink: 1, flexBasis: '50%'},
  amount: {
    marginLeft: 'auto',
    flexShrink: 1,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});

export default ListRow;
