import {useSelector} from 'react-redux';
import {selectRecord} from '../store/selectors';

const useRecord = (type, id) =>
  useSelector(state => selectRecord(state, type, id));

export default useRecord;
