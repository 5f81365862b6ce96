import {StyleSheet, View} from 'react-native';

// Things side by side, wrapping where the screen is narrow or the text large.
const Cluster = ({style, ...props}) => (
  <View {...props} style={[styles.cluster, style]} />
);

const styles = StyleSheet.create({
  cluster: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});

export default Cluster;
