import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, useTheme} from 'react-native-paper';
import AppText from '../common/AppText';

// Paper's Dialog can outgrow a small screen, so this one scrolls. It is no native
// modal, because iOS cannot present one while the last is closing.
const DialogFrame = ({title, children, buttons, onDismiss}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Modal
      visible
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('common.close')}
      style={styles.area}
      contentContainerStyle={[
        styles.dialog,
        {backgroundColor: colors.surface},
      ]}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={styles.shrinks}
        testID="dialog">
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <AppText kind="heading" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
        <View style={styles.buttons}>{buttons}</View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  area: {paddingHorizontal: 20, paddingVertical: 24},
  dialog: {flexShrink: 1, borderRadius: 8},
  shrinks: {flexShrink: 1},
  content: {padding: 20, gap: 10},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: 8,
    padding: 20,
    paddingTop: 8,
  },
});

export default DialogFrame;
