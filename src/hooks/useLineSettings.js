import {useMemo} from 'react';
import {scaleOf, servingsOf} from '../domain/costing/orderPrice';
import {usable} from '../domain/forms/formFields';
import {partsFromForm} from '../domain/forms/orderForm';
import {hasLivePrices} from '../domain/orders/stages';
import useFormat from './useFormat';

// For each part of an order draft, the setting that its lines are shown and
// edited in. They keep their identity until a size changes. While the servings
// cannot be read, a part is shown at its recipe's own size.
const useLineSettings = ({base, form, cake, currency}) => {
  const {locale} = useFormat();
  const servings = usable(form.cast.servings);
  const isFrozen = !hasLivePrices(base.order.stage);
  const key = JSON.stringify(
    partsFromForm(cake.parts, form, locale).map(part => ({
      scale: scaleOf(part, servings ?? part.baseServings).toFraction(),
      servings: servingsOf(part, servings ?? part.baseServings).toFraction(),
      currency,
      isFrozen,
    })),
  );
  return useMemo(() => JSON.parse(key), [key]);
};

export default useLineSettings;
