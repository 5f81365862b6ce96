import {useTranslation} from 'react-i18next';
import {basisOf, costPerUnit} from '../../domain/costing/lineCost';
import {holdsProblem, usable} from '../../domain/forms/formFields';
import {baseUnitOf} from '../../domain/units/convert';
import useFormat from '../../hooks/useFormat';
import AppText from '../common/AppText';
import TotalBar from '../common/TotalBar';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GUTTER} from '../../constants/theme';

const EVERYDAY_UNITS = ['kg', 'lb', 'l', 'cup'];

// What the pack being typed comes to, per base unit and per everyday unit.
const UnitCosts = ({cast}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const basis = basisOf({...cast, densityGPerMl: usable(cast.densityGPerMl)});
  if (holdsProblem(basis)) return null;

  const rateIn = unit => {
    const cost = costPerUnit(unit, basis);
    return cost && format.unitCost(cost, cast.currency, unit);
  };
  const others = EVERYDAY_UNITS.map(rateIn).filter(Boolean);

  return (
    <>
      <TotalBar
        label={t('ingredient.unitCost')}
        value={rateIn(baseUnitOf(basis.packUnit))}
        testID="unit-cost"
      />
      {others.length ? (
        <AppText
          kind="detail"
          style={[styles.others, {backgroundColor: colors.bar}]}
          testID="unit-costs">
          {others.map(text => text.replace(' ', '\u00a0')).join(' · ')}
        </AppText>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  others: {paddingHorizontal: GUTTER, paddingBottom: 8, textAlign: 'right'},
});

export default UnitCosts;
