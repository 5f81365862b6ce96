import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ChipButton from '../buttons/ChipButton';
import AppText from '../common/AppText';
import Cluster from '../common/Cluster';
import FieldFrame from './FieldFrame';

// Every unit on offer, by family, one tap away.
const UnitField = ({value, families, onChange, ...field}) => {
  const {name, label} = field;
  const {t} = useTranslation();
  return (
    <FieldFrame {...field}>
      <View role="radiogroup" aria-label={label} testID={`field-${name}`}>
        {families.map(({family, units, obstacle}) => (
          <View key={family}>
            <AppText kind="detail">
              {obstacle
                ? t('family.needsDensity', {family: t(`family.${family}`)})
                : t(`family.${family}`)}
            </AppText>
            <Cluster>
              {units.map(unit => (
                <ChipButton
                  key={unit}
                  label={t(`unitChoice.${unit}`)}
                  isChosen={unit === value}
                  onPress={() => onChange(name, unit)}
                  testID={`unit-${unit}`}
                />
              ))}
            </Cluster>
          </View>
        ))}
      </View>
    </FieldFrame>
  );
};

export default UnitField;
