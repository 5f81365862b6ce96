import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {newId} from '../domain/newId';
import useRecord from './useRecord';

// The record that an edit screen was opened for, as it was then, or a new one
// with `blank`'s fields. A search that found nothing passes on its `name`.
const useOpeningRecord = (type, blank) => {
  const {id, name = ''} = useRoute().params ?? {};
  const saved = useRecord(type, id);
  const [record] = useState(() => saved ?? {id: newId(), name, ...blank});
  return {record, isNew: !id};
};

export default useOpeningRecord;
