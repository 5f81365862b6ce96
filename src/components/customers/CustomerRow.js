import ListRow from '../common/ListRow';

const CustomerRow = ({record, onPress}) => (
  <ListRow
    title={record.name}
    detail={record.contact || record.notes}
    onPress={() => onPress(record)}
    testID="customer-row"
  />
);

export default CustomerRow;
