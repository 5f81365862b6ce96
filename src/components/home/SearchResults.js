import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {GUTTER} from '../../constants/theme';
import useNow from '../../hooks/useNow';
import useOpen from '../../hooks/useOpen';
import {selectSearchOfEverything} from '../../store/searchSelectors';
import AppText from '../common/AppText';
import EmptyNote from '../common/EmptyNote';
import RecordList from '../common/RecordList';
import CustomerRow from '../customers/CustomerRow';
import IngredientRow from '../ingredients/IngredientRow';
import OrderRow from '../orders/OrderRow';
import RecipeRow from '../recipes/RecipeRow';

// Orders come last: there can be thousands, and they would bury the rest.
const GROUPS = [
  {type: 'customers', Row: CustomerRow, route: ROUTES.customer},
  {type: 'recipes', Row: RecipeRow, route: ROUTES.recipe},
  {type: 'ingredients', Row: IngredientRow, route: ROUTES.ingredient},
  {type: 'orders', Row: OrderRow, route: ROUTES.order},
];

// One list of headings and records, and where each group starts in it.
const flatten = found => {
  let items = [];
  const starts = [];
  for (const group of GROUPS.filter(({type}) => found[type].length)) {
    starts.unshift({...group, start: items.length});
    items = items.concat(
      {id: group.type, count: found[group.type].length},
      found[group.type],
    );
  }
  return {items, groupAt: index => starts.find(({start}) => index >= start)};
};

const SearchResults = ({query}) => {
  const {t} = useTranslation();
  const open = useOpen();
  const now = useNow();
  const search = useSelector(selectSearchOfEverything);
  const {items, groupAt} = useMemo(
    () => flatten(search(query)),
    [search, query],
  );

  const typeAt = (_, index) => {
    const group = groupAt(index);
    return index === group?.start ? 'heading' : group?.type;
  };

  const renderItem = ({item, index}) => {
    const {type, start, Row, route} = groupAt(index);
    return index === start ? (
      <AppText kind="strong" role="heading" style={styles.heading}>
        {t('search.group', {name: t(`group.${type}`), total: item.count})}
      </AppText>
    ) : (
      <Row record={item} now={now} onPress={({id}) => open(route, {id})} />
    );
  };

  return (
    <RecordList
      query={query}
      data={items}
      renderItem={renderItem}
      getItemType={typeAt}
      keyExtractor={(item, index) => `${typeAt(item, index)}/${item.id}`}
      ListEmptyComponent={<EmptyNote title={t('search.none', {query})} />}
    />
  );
};

const styles = StyleSheet.create({
  heading: {paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 6},
});

export default SearchResults;
