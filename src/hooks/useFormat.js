import {useSelector} from 'react-redux';
import {selectFormat} from '../store/selectors';

const useFormat = () => useSelector(selectFormat);

export default useFormat;
