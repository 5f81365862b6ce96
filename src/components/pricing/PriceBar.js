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

const BRIEFS_SHOWN = 2;

// The price used, its cautions in brief, and the form's main button. Without
// `figures` there is no price, and `reason` says why.
const PriceBar = ({
  order,
  figures,
  cautions,
  hasOldPrices,
  reason,
  label,
  onShowCautions,
  onSave,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const money = value => format.money(value, order.currency);

  const captionKey = order?.agreedPrice
    ? 'field.agreedPrice'
    : 'cost.suggested';
  const all = hasOldPrices ? [...cautions, {name: 'oldPrices'}] : cautions;
  const briefs = all
    .slice(0, BRIEFS_SHOWN)
    .map(({name, count}) => t(`cautionInBrief.${name}`, {count}));
  const unshown = all.length - briefs.length;
  if (unshown) briefs.push(t('cautionInBrief.more', {count: unshown}));

  return (
    <>
      {all.length ? (
        <WarningStrip
          isGrave={all[0].isGrave}
          text={briefs.join(' · ')}
          testID="price-warnings"
        />
      ) : null}
      <View style={[styles.bar, {backgroundColor: colors.bar}]}>
        <View style={figures ? styles.price : styles.reason}>
          <AppText
            kind="detail"
            tone="text"
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            testID="price-caption">
            {figures ? t(captionKey) : reason}
          </AppText>
          <AppText
            kind="figure"
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            testID="price-used">
            {figures ? money(figures.price) : t('common.noFigure')}
          </AppText>
          {figures && isUnderSuggestion(order, figures) ? (
            <AppText
              kind="detail"
              tone="link"
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}
              testID="price-suggested">
              {t('order.suggestedIs', {price: money(figures.suggested)})}
            </AppText>
          ) : null}
        </View>
        <View style={styles.buttons}>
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
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  price: {flexShrink: 1},
  reason: {flex: 1},
  buttons: {flexDirection: 'row', marginLeft: 'auto', gap: 4},
  save: {minWidth: 96},
});

export default PriceBar;
