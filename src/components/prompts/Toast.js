import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../common/AppText';

const SHOWN_MS = 3000;
const ABOVE_FOOTER = 96;

// Unlike Paper's Snackbar, it lets taps through to whatever it covers.
const Toast = ({text, onDone}) => {
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => onDone(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [text, onDone]);

  return (
    <View
      style={[
        styles.toast,
        {bottom: bottom + ABOVE_FOOTER, backgroundColor: colors.text},
      ]}>
      <AppText tone="surface" testID="toast">
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 8,
    pointerEvents: 'none',
  },
});

export default Toast;
