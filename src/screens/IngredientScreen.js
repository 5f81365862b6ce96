import {useState} from 'react';
import {useSelector} from 'react-redux';
import FormPage from '../components/forms/FormPage';
import SaveFooter from '../components/forms/SaveFooter';
import DensityFields from '../components/ingredients/DensityFields';
import IngredientUses from '../components/ingredients/IngredientUses';
import PackFields from '../components/ingredients/PackFields';
import UnitCosts from '../components/ingredients/UnitCosts';
import {ingredientSchema} from '../domain/forms/recordForms';
import useForm from '../hooks/useForm';
import useFormat from '../hooks/useFormat';
import useIngredientSave from '../hooks/useIngredientSave';
import useOpeningRecord from '../hooks/useOpeningRecord';
import {selectSettings} from '../store/selectors';

// With `wantsDensity`, it was opened from a line that is waiting for one.
const IngredientScreen = ({route}) => {
  const {wantsDensity} = route.params;
  const format = useFormat();
  const {defaultCurrency} = useSelector(selectSettings);
  const {record, isNew} = useOpeningRecord('ingredients', {
    packPrice: null,
    currency: defaultCurrency,
    packQty: null,
    packUnit: null,
    densityGPerMl: null,
  });
  const [initialValues] = useState(() => ({
    name: record.name,
    packPrice: format.moneyField(record.packPrice, record.currency),
    currency: record.currency,
    packQty: format.field(record.packQty),
    packUnit: record.packUnit,
    densityGPerMl: format.field(record.densityGPerMl),
    scoopGrams: '',
  }));
  const form = useForm(initialValues, ingredientSchema);
  const saveIngredient = useIngredientSave(record);

  const save = form.onSave(async fields => {
    if (await saveIngredient({id: record.id, ...fields})) form.close(record.id);
  });

  const density =
    form.values.packUnit === 'pc' ? null : <DensityFields form={form} />;
  return (
    <FormPage
      footer={
        <>
          <UnitCosts cast={form.cast} />
          <SaveFooter onSave={save} />
        </>
      }>
      {wantsDensity ? density : null}
      <PackFields form={form} id={record.id} />
      {wantsDensity ? null : density}
      {isNew || wantsDensity ? null : (
        <IngredientUses form={form} ingredient={record} />
      )}
    </FormPage>
  );
};

export default IngredientScreen;
