import {memo} from 'react';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';

// Takes its text ready-made, so it draws again only when that text changes.
const LineRow = ({id, name, amount, cost, working, warning, onPress}) => (
  <ListRow
    isInset
    title={name}
    amount={cost}
    onPress={() => onPress(id)}
    testID="line-row">
    <AppText>{amount}</AppText>
    {working ? <AppText kind="detail">{working}</AppText> : null}
    {warning ? (
      <AppText kind="detail" tone="error">
        {warning}
      </AppText>
    ) : null}
  </ListRow>
);

export default memo(LineRow);
