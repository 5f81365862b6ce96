import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {upsert} from '../../domain/collections';
import {exclusionText} from '../../domain/costing/describeLine';
import {exclusionOf} from '../../domain/costing/lineCost';
import useFormat from '../../hooks/useFormat';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import LineFix from '../lines/LineFix';

const PriceWarnings = ({
  draft: {excluded, cautions, currency, changeLines},
  onEditLine,
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      {excluded.length ? (
        <Notice
          isGrave
          text={t('caution.excluded', {count: excluded.length})}
          testID="cost-excluded">
          {excluded.map(line => (
            <View key={line.id} testID="excluded-line">
              <AppText kind="strong">{line.ingredientName}</AppText>
              <AppText kind="detail" tone="text">
                {exclusionText(line, exclusionOf(line, currency), format, t)}
              </AppText>
              <LineFix
                line={line}
                currency={currency}
                onChange={fixed => changeLines(lines => upsert(lines, fixed))}
                onEdit={() => onEditLine(line)}
              />
            </View>
          ))}
        </Notice>
      ) : null}
      {cautions.isUnpaid ? (
        <Notice text={t('caution.unpaid')} testID="cost-unpaid" />
      ) : null}
      {cautions.resizedFrom ? (
        <Notice
          text={t('caution.resized', {
            from: format.servings(cautions.resizedFrom),
          })}
          testID="cost-resized"
        />
      ) : null}
    </>
  );
};

export default PriceWarnings;
