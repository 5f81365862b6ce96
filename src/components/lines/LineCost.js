import {useTranslation} from 'react-i18next';
import {describeLine} from '../../domain/costing/describeLine';
import useFormat from '../../hooks/useFormat';
import TotalBar from '../common/TotalBar';

// The cost and working of the line being typed, pinned above the keyboard.
const LineCost = ({line, scale, currency}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const described =
    line.amount && describeLine(line, {scale, currency}, format, t);
  return described?.cost ? (
    <TotalBar
      label={t('line.cost')}
      value={described.cost}
      detail={described.working}
      testID="line-cost"
    />
  ) : null;
};

export default LineCost;
