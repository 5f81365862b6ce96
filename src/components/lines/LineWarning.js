import {useTranslation} from 'react-i18next';
import {exclusionText} from '../../domain/costing/describeLine';
import {exclusionOf} from '../../domain/costing/lineCost';
import useFormat from '../../hooks/useFormat';
import Notice from '../common/Notice';
import LineFix from './LineFix';

// Why the line being typed would be left out, and the way to mend that.
const LineWarning = ({
  line,
  currency = line.costCurrency,
  onChange,
  onSwap,
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const exclusion = exclusionOf(line, currency);
  return (
    exclusion && (
      <Notice
        text={exclusionText(line, exclusion, format, t)}
        testID="line-warning">
        <LineFix
          line={line}
          currency={currency}
          onChange={onChange}
          onSwap={onSwap}
        />
      </Notice>
    )
  );
};

export default LineWarning;
