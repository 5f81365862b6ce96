import {useTranslation} from 'react-i18next';
import {basisOf, costPerUnit} from '../../domain/costing/lineCost';
import {holdsProblem, usable} from '../../domain/forms/formFields';
import {baseUnitOf} from '../../domain/units/convert';
import useFormat from '../../hooks/useFormat';
import TotalBar from '../common/TotalBar';

const EVERYDAY_UNITS = ['kg', 'lb', 'l', 'cup'];

// What the pack being typed comes to, per base unit and per everyday unit.
const UnitCosts = ({cast}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const basis = basisOf({...cast, densityGPerMl: usable(cast.densityGPerMl)});
  if (holdsProblem(basis)) return null;

  const rateIn = unit => {
    const cost = costPerUnit(unit, basis);
    return cost && format.unitCost(cost, cast.currency, unit);
  };
  const others = EVERYDAY_UNITS.map(rateIn).filter(Boolean);

  return (
    <TotalBar
      label={t('ingredient.unitCost')}
      value={rateIn(baseUnitOf(basis.packUnit))}
      detail={others.map(text => text.replace(' ', '\u00a0')).join(' · ')}
      testID="unit-cost"
    />
  );
};

export default UnitCosts;
