import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Surface} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, PINNED_TEXT_SCALE} from '../../constants/theme';
import GlyphButton from '../buttons/GlyphButton';
import AppText from '../common/AppText';

const AppHeader = ({navigation, options, back}) => {
  const {t} = useTranslation();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <Surface
      style={[
        styles.header,
        {
          paddingTop: top + 4,
          paddingLeft: left + (back ? 4 : GUTTER),
          paddingRight: right + GUTTER,
        },
      ]}>
      {back ? (
        <GlyphButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.isFocused() && navigation.goBack()}
          testID="header-back"
        />
      ) : null}
      <AppText
        kind="figure"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        style={styles.title}>
        {options.title}
      </AppText>
    </Surface>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingBottom: 4,
    elevation: 2,
  },
  title: {flex: 1, paddingVertical: 12},
});

export default AppHeader;
