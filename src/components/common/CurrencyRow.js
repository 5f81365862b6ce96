import ListRow from './ListRow';

const CurrencyRow = ({record, onPress}) => (
  <ListRow
    title={record.id}
    detail={record.name}
    onPress={() => onPress(record)}
    testID="currency-row"
  />
);

export default CurrencyRow;
