import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {outgrewAgreedPrice, priceToHold} from '../domain/orders/heldPrice';
import {putOrder} from '../store/commands/orders';
import useFormat from './useFormat';
import usePrompts from './usePrompts';

// Gives `save()`, which resolves true once the draft is on disk, and false if a
// field is wrong or she backs out.
const useOrderSave = ({base, form, cake, order, figures, markSaved}, isNew) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const {ask} = usePrompts();

  const askAboutPrice = async () => {
    const suggested = priceToHold(figures, order.currency);
    const prices = {
      agreed: format.money(order.agreedPrice, order.currency),
      suggested: format.money(suggested, order.currency),
    };
    const answer = await ask({
      title: t('priceQuestion.title', prices),
      text: t('priceQuestion.text', prices),
      confirm: t('priceQuestion.use', prices),
      cancel: t('priceQuestion.keep', prices),
    });
    return {confirm: suggested, cancel: order.agreedPrice}[answer];
  };

  return async () => {
    if (!isNew && !form.hasChanges) return true;
    if (!form.check(cake.parts.length > 0)) return false;
    const edited = {order, lines: cake.lines};
    const agreedPrice = outgrewAgreedPrice(base, edited, figures)
      ? await askAboutPrice()
      : order.agreedPrice;
    if (agreedPrice === undefined) return false;
    await dispatch(putOrder({...edited, order: {...order, agreedPrice}}));
    if (!isNew) markSaved();
    return true;
  };
};

export default useOrderSave;
