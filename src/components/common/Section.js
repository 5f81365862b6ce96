import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GUTTER} from '../../constants/theme';
import AppText from './AppText';

const Section = ({title, children, testID}) => {
  const {colors} = useTheme();
  return (
    <View
      testID={testID}
      style={[styles.section, {backgroundColor: colors.surface}]}>
      {title ? (
        <AppText kind="heading" role="heading">
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {padding: GUTTER, gap: 8, marginBottom: 8},
});

export default Section;
