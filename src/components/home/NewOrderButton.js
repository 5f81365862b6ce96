import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Surface, useTheme} from 'react-native-paper';
import {GUTTER} from '../../constants/theme';
import Tappable from '../buttons/Tappable';
import AppText from '../common/AppText';
import Glyph from '../common/Glyph';

const NewOrderButton = ({onPress}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Surface style={[styles.fab, {backgroundColor: colors.primary}]}>
      <Tappable
        borderless
        onPress={onPress}
        style={styles.target}
        testID="home-new-order">
        <View style={styles.content}>
          <Glyph name="plus" size={24} />
          <AppText kind="strong">{t('newTitle.order')}</AppText>
        </View>
      </Tappable>
    </Surface>
  );
};

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    borderRadius: 28,
    elevation: 4,
  },
  target: {
    minHeight: 56,
    justifyContent: 'center',
    paddingLeft: 16,
    paddingRight: 20,
    borderRadius: 28,
  },
  content: {flexDirection: 'row', alignItems: 'center', gap: 8},
});

export default NewOrderButton;
