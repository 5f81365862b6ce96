import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {Surface, useTheme} from 'react-native-paper';
import {TAP_SIZE} from '../../constants/theme';
import GlyphButton from '../buttons/GlyphButton';
import Glyph from './Glyph';

const SearchBox = ({
  label,
  value,
  onChange,
  autoFocus,
  testID = 'list-search',
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Surface style={styles.box}>
      <Glyph name="magnify" tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={[styles.input, {color: colors.text}]}
        testID={testID}
      />
      {value ? (
        <GlyphButton
          icon="close"
          label={t('search.clear')}
          onPress={() => onChange('')}
          testID="search-clear"
        />
      ) : null}
    </Surface>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: 8,
    paddingLeft: 12,
    borderRadius: 4,
    elevation: 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TAP_SIZE,
    paddingHorizontal: 12,
    fontSize: 16,
  },
});

export default SearchBox;
