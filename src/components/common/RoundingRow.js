import {useTranslation} from 'react-i18next';
import {roundingGap} from '../../domain/numbers/money';
import useFormat from '../../hooks/useFormat';
import FigureRow from './FigureRow';

// Shown only where the rounded `rows` do not add up to the rounded `total`.
const RoundingRow = ({rows, total, currency}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const gap = roundingGap(rows, total, currency);
  return (
    gap && (
      <FigureRow
        kind="detail"
        label={t('cost.rounding')}
        value={format.money(gap, currency)}
        testID="cost-rounding"
      />
    )
  );
};

export default RoundingRow;
