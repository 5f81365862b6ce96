import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usable} from '../../domain/forms/formFields';
import {exact, ONE} from '../../domain/numbers/exact';
import {convertAmount} from '../../domain/units/convert';
import {densityFromWeight, presetsFor} from '../../domain/units/densities';
import useFormat from '../../hooks/useFormat';
import useLinkedField from '../../hooks/useLinkedField';
import ChipButton from '../buttons/ChipButton';
import AppText from '../common/AppText';
import Cluster from '../common/Cluster';
import Section from '../common/Section';
import ChipField from '../forms/ChipField';
import NumberField from '../forms/NumberField';

const SCOOPS = ['cup', 'tbsp', 'tsp'];

// Three ways to one density: a preset, the weight of a scoop, or g/ml.
const DensityFields = ({form}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [scoop, setScoop] = useState('cup');
  const grams = usable(form.cast.scoopGrams);
  const density = usable(form.cast.densityGPerMl);
  const densityField = useLinkedField(
    form,
    'densityGPerMl',
    'scoopGrams',
    grams && format.field(densityFromWeight(exact(grams), scoop)),
  );
  const name = form.values.name.trim();
  const presets = presetsFor(name);
  const weighs = (unit, weight) =>
    t('density.weighs', {
      unit: format.unitName(unit),
      grams: format.number(weight, 1),
    });

  return (
    <Section title={name ? t('density.titleFor', {name}) : t('density.title')}>
      <AppText kind="detail">{t('density.why')}</AppText>
      {presets.length ? (
        <Cluster>
          {presets.map(preset => (
            <ChipButton
              key={preset.id}
              isChosen={
                density === densityFromWeight(exact(preset.grams), preset.per)
              }
              label={`${t(`preset.${preset.id}`)}: ${weighs(preset.per, preset.grams)}`}
              onPress={() => {
                setScoop(preset.per);
                form.set('scoopGrams', format.field(preset.grams));
              }}
              testID="density-preset"
            />
          ))}
        </Cluster>
      ) : null}
      {presets.length ? (
        <AppText kind="detail">{t('density.credit')}</AppText>
      ) : null}
      <ChipField
        name="scoop"
        label={t('density.scoop')}
        value={scoop}
        options={SCOOPS.map(unit => ({
          value: unit,
          label: t('density.oneScoop', {unit: format.unitName(unit)}),
        }))}
        onChange={(_, unit) => {
          // The density stays, and the hint restates it for the new scoop.
          densityField.onChange(densityField.name, densityField.value);
          setScoop(unit);
        }}
      />
      <NumberField
        {...form.field('scoopGrams')}
        label={t('field.scoopGrams', {unit: format.unitName(scoop)})}
      />
      <NumberField
        {...densityField}
        label={t('field.densityGPerMl')}
        hint={
          density &&
          !grams &&
          weighs(scoop, convertAmount(ONE, scoop, 'g', density))
        }
      />
    </Section>
  );
};

export default DensityFields;
