import ListRow from './ListRow';

const CurrencyRow = ({record, onPress}) => (
  <ListRow
    title={record.id}
    amount={record.mark}
    detail={record.name}
    onPress={() => onPress(record)}
    testID="currency-row"
  />
);

export default CurrencyRow;
