import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

// Keeps every screen and dialog clear of the keyboard. There is one for the whole
// app, because one that mounts while the keyboard is up does not notice it.
const AboveKeyboard = ({children}) => {
  // The room that a screen leaves for the home bar can go behind the keyboard.
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.fill}>
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default AboveKeyboard;
