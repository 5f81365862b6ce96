import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {urgencyOf} from '../../domain/orders/standing';
import useFormat from '../../hooks/useFormat';
import AppText from '../common/AppText';

// When an order is due, led by a word where that is past or near `now`.
const DueText = ({order, now}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const urgency = now && urgencyOf(order, now);
  const time = format.dueAt(order.dueAt);
  return (
    <AppText
      kind="detail"
      tone={urgency && (urgency === 'overdue' ? 'error' : 'text')}
      style={[styles.text, urgency && styles.urgent]}
      testID="order-due">
      {urgency ? t(`due.${urgency}`, {time}) : time}
    </AppText>
  );
};

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  urgent: {fontWeight: 'bold'},
});

export default DueText;
