import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

const LEAST_WIDTH = 130;

// Equal columns, which stack when the text is too large for them.
const Columns = ({children}) => {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? (
          <View style={[styles.column, {flexBasis: LEAST_WIDTH * fontScale}]}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  column: {flexGrow: 1, flexShrink: 1},
});

export default Columns;
