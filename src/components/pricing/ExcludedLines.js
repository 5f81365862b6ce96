import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {upsert} from '../../domain/collections';
import {exclusionText} from '../../domain/costing/describeLine';
import {exclusionOf} from '../../domain/costing/lineCost';
import useFormat from '../../hooks/useFormat';
import AppText from '../common/AppText';
import LineFix from '../lines/LineFix';

const ExcludedLines = ({
  draft: {excluded, currency, changeLines},
  onEditLine,
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return excluded.map(line => (
    <View key={line.id} testID="excluded-line">
      <AppText kind="strong">{line.ingredientName}</AppText>
      <AppText kind="detail" tone="text">
        {exclusionText(line, exclusionOf(line, currency), format, t)}
      </AppText>
      <LineFix
        line={line}
        currency={currency}
        onChange={fixed => changeLines(lines => upsert(lines, fixed))}
        onEdit={onEditLine}
      />
    </View>
  ));
};

export default ExcludedLines;
