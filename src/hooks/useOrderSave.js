import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {
  isUnderSuggestion,
  outgrewAgreedPrice,
} from '../domain/orders/heldPrice';
import {putOrder} from '../store/commands/orders';
import usePriceQuestion from './usePriceQuestion';

// Gives `save()`, which resolves true once the draft is on disk, and false if a
// field is wrong or she backs out.
const useOrderSave = ({base, form, cake, order, figures, markSaved}, isNew) => {
  const dispatch = useDispatch();
  const askAboutPrice = usePriceQuestion();

  // The suggestion and size that she saw when she last typed the agreed price.
  const agreement = {
    text: form.values.agreedPrice,
    suggested: figures?.suggested,
    servings: order?.servings,
  };
  const [agreed, setAgreed] = useState(agreement);
  if (agreed.text !== agreement.text || (!agreed.suggested && figures))
    setAgreed(agreement);

  const settlePrice = () => {
    if (outgrewAgreedPrice(base, {order, lines: cake.lines}, figures)) {
      return askAboutPrice(order, figures, base.order.servings);
    }
    const isOvertaken =
      order.agreedPrice !== base.order.agreedPrice &&
      figures.suggested.gt(agreed.suggested) &&
      isUnderSuggestion(order, figures);
    return isOvertaken
      ? askAboutPrice(order, figures, agreed.servings)
      : order.agreedPrice;
  };

  return async () => {
    if (!isNew && !form.hasChanges) return true;
    if (!form.check(cake.parts.length > 0)) return false;
    const agreedPrice = await settlePrice();
    if (agreedPrice === undefined) return false;
    await dispatch(
      putOrder({order: {...order, agreedPrice}, lines: cake.lines}),
    );
    if (!isNew) markSaved();
    return true;
  };
};

export default useOrderSave;
