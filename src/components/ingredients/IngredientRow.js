import {useTranslation} from 'react-i18next';
import {costPerUnit} from '../../domain/costing/lineCost';
import {exact} from '../../domain/numbers/exact';
import {baseUnitOf} from '../../domain/units/convert';
import useFormat from '../../hooks/useFormat';
import ListRow from '../common/ListRow';

const IngredientRow = ({record, onPress}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {name, packPrice, currency, packQty, packUnit} = record;
  const baseUnit = baseUnitOf(packUnit);
  return (
    <ListRow
      title={name}
      amount={format.money(packPrice, currency)}
      detail={t('ingredient.packDetail', {
        pack: `${format.number(packQty, 4)} ${format.unitName(packUnit, exact(packQty))}`,
        rate: format.unitCost(
          costPerUnit(baseUnit, record),
          currency,
          baseUnit,
        ),
      })}
      onPress={() => onPress(record)}
      testID="ingredient-row"
    />
  );
};

export default IngredientRow;
