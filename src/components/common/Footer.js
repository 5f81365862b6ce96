import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GUTTER} from '../../constants/theme';
import Columns from './Columns';

const Footer = ({children}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.footer, {borderColor: colors.bar}]}>
      <Columns>{children}</Columns>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {paddingHorizontal: GUTTER, paddingVertical: 8, borderTopWidth: 1},
});

export default Footer;
