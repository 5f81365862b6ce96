import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import CurrencyRow from '../components/common/CurrencyRow';
import SearchableList from '../components/common/SearchableList';
import {CURRENCY_CODES, CURRENCY_SIGNS} from '../constants/currencies';
import {foldText} from '../domain/foldText';
import {searcherOf} from '../domain/search';
import useReply from '../hooks/useReply';
import {selectSettings} from '../store/selectors';

const WIDELY_USED = ['USD', 'EUR', 'GBP', 'CAD', 'AUD'];

const CurrencyScreen = ({route}) => {
  const {t} = useTranslation();
  const reply = useReply();
  const {defaultCurrency} = useSelector(selectSettings);
  const {current} = route.params;

  const search = useMemo(() => {
    const codes = new Set([
      current,
      defaultCurrency,
      ...WIDELY_USED,
      ...CURRENCY_CODES,
    ]);
    const currencies = [...codes].map(id => ({
      id,
      name: t(`currency.${id}`),
      mark: id === current && t('list.currencies.current'),
    }));
    return searcherOf(currencies, ({id, name}) =>
      foldText([id, name, ...CURRENCY_SIGNS[id]].join(' ')),
    );
  }, [current, defaultCurrency, t]);

  return (
    <SearchableList
      name="currencies"
      search={search}
      Row={CurrencyRow}
      onPress={({id}) => reply(id)}
    />
  );
};

export default CurrencyScreen;
