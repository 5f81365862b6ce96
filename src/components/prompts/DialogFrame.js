import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../common/AppText';

// Paper's Dialog can outgrow a small screen and leaves the page behind it within
// a screen reader's reach. This one scrolls, and holds the focus.
const DialogFrame = ({title, children, buttons, onDismiss}) => {
  const {colors} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}>
      <View
        style={[
          styles.backdrop,
          {
            backgroundColor: colors.backdrop,
            paddingTop: top + 24,
            paddingBottom: bottom + 24,
          },
        ]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[styles.dialog, {backgroundColor: colors.surface}]}
          testID="dialog">
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <AppText kind="heading" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          {buttons ? <View style={styles.buttons}>{buttons}</View> : null}
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {flex: 1, justifyContent: 'center', paddingHorizontal: 20},
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    borderRadius: 8,
  },
  content: {padding: 20, gap: 10},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: 8,
    padding: 20,
    paddingTop: 4,
  },
});

export default DialogFrame;
