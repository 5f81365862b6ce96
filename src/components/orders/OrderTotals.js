import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isZero} from '../../domain/numbers/exact';
import {totalsByCurrency} from '../../domain/orders/standing';
import useFormat from '../../hooks/useFormat';
import TotalBar from '../common/TotalBar';

// What is owed and what is quoted, each currency on a line of its own.
const OrderTotals = ({orders}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const totals = useMemo(() => totalsByCurrency(orders), [orders]);
  return (
    <View>
      {['owed', 'quoted'].map(kind => {
        const amounts = totals
          .filter(total => !isZero(total[kind]))
          .map(total => format.money(total[kind], total.currency));
        return amounts.length ? (
          <TotalBar
            key={kind}
            label={t(`standing.${kind}`)}
            value={amounts.join('\n')}
            testID={`total-${kind}`}
          />
        ) : null;
      })}
    </View>
  );
};

export default OrderTotals;
