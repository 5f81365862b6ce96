import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import TextField from './TextField';

const NotesField = field => {
  const {t} = useTranslation();
  return <TextField multiline label={t(`field.${field.name}`)} {...field} />;
};

export default memo(NotesField);
