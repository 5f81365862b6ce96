import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GUTTER, PINNED_TEXT_SCALE} from '../../constants/theme';
import useFormat from '../../hooks/useFormat';
import ActionButton from '../buttons/ActionButton';
import AppText from '../common/AppText';
import WarningStrip from '../common/WarningStrip';

const PriceBar = ({
  draft: {order, figures, excluded, cautions, unreadable, cake, currency},
  onSave,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const warnings = [
    cautions.isBelowCost && t('caution.belowCostShort'),
    excluded.length > 0 && t('cost.excluded', {count: excluded.length}),
    cautions.isUnpaid && t('caution.unpaidShort'),
    cautions.resizedFrom && t('caution.resizedShort'),
  ].filter(Boolean);
  const isGrave = cautions.isBelowCost || excluded.length > 0;

  const caption = () => {
    if (!cake.parts.length) return t('order.needsRecipe');
    if (unreadable)
      return t('order.needsField', {field: t(`field.${unreadable}`)});
    return t(
      order.agreedPrice === null ? 'cost.suggested' : 'field.agreedPrice',
    );
  };

  return (
    <>
      {warnings.length ? (
        <WarningStrip
          isGrave={isGrave}
          text={warnings.join(' · ')}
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
            {caption()}
          </AppText>
          <AppText
            kind="figure"
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            testID="price-used">
            {figures
              ? format.money(figures.price, currency)
              : t('common.noFigure')}
          </AppText>
        </View>
        <View style={styles.save}>
          <ActionButton
            isMain
            label={t('common.save')}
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
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  price: {flex: 1},
  save: {minWidth: 104},
});

export default PriceBar;
