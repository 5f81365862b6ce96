import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {foldText} from '../../domain/foldText';
import {nameKey} from '../../domain/search';
import TextField from './TextField';

// A record's name. Two may be the same, but she is told.
const NameField = ({form, selectPeers, id, ...input}) => {
  const {t} = useTranslation();
  const field = form.field('name');
  const wanted = foldText(field.value);
  const isTaken = useSelector(state =>
    selectPeers(state).some(peer => peer.id !== id && nameKey(peer) === wanted),
  );
  return (
    <TextField
      {...field}
      label={t('field.name')}
      hint={isTaken && t('field.nameTaken')}
      autoFocus={!field.value}
      {...input}
    />
  );
};

export default NameField;
