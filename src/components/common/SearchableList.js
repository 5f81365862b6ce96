import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../buttons/ActionButton';
import EmptyNote from './EmptyNote';
import Footer from './Footer';
import Page from './Page';
import RecordList from './RecordList';
import SearchBox from './SearchBox';

// A picker with more rows than this opens ready for typing.
const ROWS_IN_VIEW = 8;

// A search bar, a list and, with `onAdd`, a pinned button. `name` is the list's
// key under "list" in the locale file.
const SearchableList = ({
  name,
  icon,
  search,
  Row,
  isPicker,
  onPress,
  onAdd,
}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const records = useMemo(() => search(query), [search, query]);
  const missingName = records.length ? '' : query;

  return (
    <Page
      footer={
        onAdd && (
          <Footer>
            <ActionButton
              isMain
              label={
                missingName
                  ? t('list.addNamed', {name: missingName})
                  : t(`list.${name}.add`)
              }
              onPress={() => onAdd(query)}
              testID="list-add"
            />
          </Footer>
        )
      }>
      <SearchBox
        label={t(`list.${name}.search`)}
        value={typed}
        onChange={setTyped}
        autoFocus={isPicker && records.length > ROWS_IN_VIEW}
      />
      <RecordList
        query={query}
        data={records}
        renderItem={({item}) => <Row record={item} onPress={onPress} />}
        ListEmptyComponent={
          records.length ? null : query ? (
            <EmptyNote title={t('search.none', {query})} />
          ) : (
            <EmptyNote
              icon={icon}
              title={t(`list.${name}.empty`)}
              text={t(`list.${name}.hint`)}
            />
          )
        }
      />
    </Page>
  );
};

export default SearchableList;
