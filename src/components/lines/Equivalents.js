import {useTranslation} from 'react-i18next';
import {convertAmount, UNIT_CODES} from '../../domain/units/convert';
import useFormat from '../../hooks/useFormat';
import ChipButton from '../buttons/ChipButton';
import AppText from '../common/AppText';
import Cluster from '../common/Cluster';
import Section from '../common/Section';

// The same quantity in every other unit that it converts to.
const Equivalents = ({amount, unit, density, onRestate}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const others = UNIT_CODES.filter(other => other !== unit)
    .map(other => ({
      unit: other,
      amount: convertAmount(amount, unit, other, density),
    }))
    .filter(other => other.amount);
  if (!others.length) return null;

  return (
    <Section title={t('line.equivalents')}>
      <AppText kind="detail">{t('line.restateHint')}</AppText>
      <Cluster>
        {others.map(other => (
          <ChipButton
            key={other.unit}
            label={format.amount(other.amount, other.unit)}
            onPress={() => onRestate(other)}
            testID={`restate-${other.unit}`}
          />
        ))}
      </Cluster>
    </Section>
  );
};

export default Equivalents;
