import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';

// A label on the left and its value on the right, which drops below if need be.
const FigureRow = ({
  label,
  value,
  detail,
  warning,
  isStrong,
  kind = isStrong ? 'strong' : 'body',
  valueKind = kind,
  tone,
  testID,
}) => (
  <View>
    <View style={styles.row}>
      <AppText kind={kind} style={styles.label}>
        {label}
      </AppText>
      {value ? (
        <AppText
          kind={valueKind}
          tone={tone}
          style={styles.value}
          testID={testID}>
          {value}
        </AppText>
      ) : null}
    </View>
    {detail ? <AppText kind="detail">{detail}</AppText> : null}
    {warning ? (
      <AppText kind="detail" tone="error">
        {warning}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  label: {flexShrink: 1},
  value: {
    marginLeft: 'auto',
    flexShrink: 1,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});

export default memo(FigureRow);
