import {useTranslation} from 'react-i18next';
import {sizeMismatch} from '../../domain/orders/ownSizes';
import useFormat from '../../hooks/useFormat';
import LinkButton from '../buttons/LinkButton';

// Gives the order the servings that its tiers add up to.
const MatchSizeButton = ({draft: {form, order}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {total} = sizeMismatch(order);
  return total.d === 1n ? (
    <LinkButton
      icon="resize"
      label={t('caution.matchSize', {servings: format.servings(total)})}
      onPress={() => form.set('servings', format.field(total))}
      testID="order-match-size"
    />
  ) : null;
};

export default MatchSizeButton;
