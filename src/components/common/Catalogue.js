import {useRoute} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import useOpen from '../../hooks/useOpen';
import useReply from '../../hooks/useReply';
import useVisit from '../../hooks/useVisit';
import SearchableList from './SearchableList';

// The list of one record type. Opened for a reply it is a picker, and a record
// that she adds there is picked at once.
const Catalogue = ({selectSearch, editRoute, ...list}) => {
  const isPicker = Boolean(useRoute().params?.replyTo);
  const search = useSelector(selectSearch);
  const open = useOpen();
  const visit = useVisit();
  const reply = useReply();

  const add = async name => {
    const id = await visit(editRoute, {name});
    if (id && isPicker) reply(id);
  };

  return (
    <SearchableList
      {...list}
      search={search}
      isPicker={isPicker}
      onPress={({id}) => (isPicker ? reply(id) : open(editRoute, {id}))}
      onAdd={add}
    />
  );
};

export default Catalogue;
