import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useComparisonRows from '../../hooks/useComparisonRows';
import FigureRows from '../common/FigureRows';
import Notice from '../common/Notice';

// Then and now. `children` are the ways to choose, above a list that can be long.
const PriceComparison = ({comparison, currency, oldPrice, children}) => {
  const {t} = useTranslation();
  const rows = useComparisonRows()(comparison, currency, oldPrice);
  return (
    <Notice text={t('compare.changed')} testID="price-comparison">
      <View style={styles.rows} testID="comparison">
        <FigureRows rows={rows.filter(row => row.isStrong)} />
        {children}
        <FigureRows rows={rows.filter(row => !row.isStrong)} />
      </View>
    </Notice>
  );
};

const styles = StyleSheet.create({rows: {gap: 6}});

export default PriceComparison;
