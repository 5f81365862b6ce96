import {useTranslation} from 'react-i18next';
import {exact} from '../domain/numbers/exact';
import {priceForNewSize, priceToHold} from '../domain/orders/heldPrice';
import useFormat from './useFormat';
import usePrompts from './usePrompts';

// Asks "Keep X or use Y" about an order that has changed since its price was
// agreed for `agreedServings`. Resolves with the price, or undefined if she backs out.
// The prominent button is never a price cut.
const usePriceQuestion = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const {ask} = usePrompts();

  return async (order, figures, agreedServings) => {
    const money = price => format.money(price, order.currency);
    const suggested = priceToHold(figures, order.currency);
    const proRata = priceForNewSize(order, agreedServings, suggested);
    const isRise = exact(suggested).gt(exact(order.agreedPrice));
    const isProRataRise = proRata && order.servings > agreedServings;
    if (suggested === order.agreedPrice && !proRata) return suggested;
    const prices = {
      agreed: money(order.agreedPrice),
      suggested: money(suggested),
    };
    const answer = await ask({
      title: t('priceQuestion.title', prices),
      text: t('priceQuestion.text', prices),
      main: isRise ? 'confirm' : isProRataRise ? 'other' : 'cancel',
      confirm: t('priceQuestion.use', prices),
      other: proRata && t('priceQuestion.proRata', {price: money(proRata)}),
      cancel: t('priceQuestion.keep', prices),
    });
    return {confirm: suggested, other: proRata, cancel: order.agreedPrice}[
      answer
    ];
  };
};

export default usePriceQuestion;
