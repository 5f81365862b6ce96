import {ScrollView, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import EmptyNote from '../common/EmptyNote';

// A message that stands in place of the whole app.
const WholeScreenNote = ({testID, ...note}) => {
  const {colors} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      style={{backgroundColor: colors.surface}}
      contentContainerStyle={[
        styles.centred,
        {paddingTop: top, paddingBottom: bottom},
      ]}
      testID={testID}>
      <EmptyNote {...note} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  centred: {flexGrow: 1, justifyContent: 'center'},
});

export default WholeScreenNote;
