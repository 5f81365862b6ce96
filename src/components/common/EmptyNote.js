import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Glyph from './Glyph';

const EmptyNote = ({icon, title, text, children}) => (
  <View style={styles.note}>
    {icon ? (
      <View style={styles.icon}>
        <Glyph name={icon} size={48} tone="muted" />
      </View>
    ) : null}
    <AppText kind="heading" role="heading" style={styles.centred}>
      {title}
    </AppText>
    {text ? (
      <AppText tone="muted" style={styles.centred}>
        {text}
      </AppText>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  note: {paddingHorizontal: 32, paddingVertical: 40, gap: 12},
  icon: {alignItems: 'center'},
  centred: {textAlign: 'center'},
});

export default EmptyNote;
