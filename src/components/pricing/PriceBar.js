import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GUTTER, PINNED_TEXT_SCALE} from '../../constants/theme';
import {isUnderSuggestion} from '../../domain/orders/heldPrice';
import useFormat from '../../hooks/useFormat';
import ActionButton from '../buttons/ActionButton';
import GlyphButton from '../buttons/GlyphButton';
import AppText from '../common/AppText';
import WarningStrip from '../common/WarningStrip';

// The price used, its cautions in brief, and the form's main button. Without
// `figures` there is no price, and `reason` says why.
const PriceBar = ({
  order,
  figures,
  cautions,
  reason,
  label,
  onShowCautions,
  onSave,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const money = value => format.money(value, order.currency);

  const caption = () => {
    if (order.agreedPrice === null) return t('cost.suggested');
    return isUnderSuggestion(order, figures)
      ? t('order.agreedUnder', {suggested: money(figures.suggested)})
      : t('field.agreedPrice');
  };

  return (
    <>
      {cautions.length ? (
        <WarningStrip
          isGrave={cautions[0].isGrave}
          text={cautions
            .map(({name, count}) => t(`cautionInBrief.${name}`, {count}))
            .join(' · ')}
          testID="price-warnings"
        />
      ) : null}
      <View style={[styles.bar, {backgroundColor: colors.bar}]}>
        <View style={styles.price}>
          <AppText
            kind="detail"
            tone="text"
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            testID="price-caption">
            {figures ? caption() : reason}
          </AppText>
          <AppText
            kind="figure"
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            testID="price-used">
            {figures ? money(figures.price) : t('common.noFigure')}
          </AppText>
        </View>
        {onShowCautions ? (
          <GlyphButton
            icon="alert-circle-outline"
            label={t('order.showCautions')}
            onPress={onShowCautions}
            testID="price-show-warnings"
          />
        ) : null}
        <View style={styles.save}>
          <ActionButton
            isMain
            label={label}
            onPress={onSave}
            testID="form-save"
          />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  price: {flex: 1},
  save: {minWidth: 96},
});

export default PriceBar;
