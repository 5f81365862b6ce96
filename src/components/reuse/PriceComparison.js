import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useComparisonRows from '../../hooks/useComparisonRows';
import FigureRows from '../common/FigureRows';
import Notice from '../common/Notice';

// Then and now. `children` are the ways to choose between them.
const PriceComparison = ({comparison, currency, oldPrice, children}) => {
  const {t} = useTranslation();
  const comparisonRows = useComparisonRows();
  return (
    <Notice text={t('compare.changed')} testID="price-comparison">
      <View style={styles.rows} testID="comparison">
        <FigureRows rows={comparisonRows(comparison, currency, oldPrice)} />
      </View>
      {children}
    </Notice>
  );
};

const styles = StyleSheet.create({rows: {gap: 6}});

export default PriceComparison;
