import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActivityIndicator, useTheme} from 'react-native-paper';
import useWholeOrder from '../../hooks/useWholeOrder';
import ActionButton from '../buttons/ActionButton';
import EmptyNote from '../common/EmptyNote';

// Calls `children` with {order, lines, payments} once they are in memory.
const WithOrder = ({id, children}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {whole, hasFailed, retry} = useWholeOrder(id);

  if (whole) return children(whole);
  if (whole === undefined) return <EmptyNote title={t('problem.orderGone')} />;
  return hasFailed ? (
    <EmptyNote title={t('order.unreadable')} text={t('problem.unreadable')}>
      <ActionButton
        isMain
        label={t('common.retry')}
        onPress={retry}
        testID="order-retry"
      />
    </EmptyNote>
  ) : (
    <ActivityIndicator
      color={colors.link}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: {margin: 40},
});

export default WithOrder;
