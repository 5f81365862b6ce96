import {getIn, useFormik} from 'formik';
import {useMemo, useState} from 'react';
import {sameData} from '../domain/collections';
import {isProblem} from '../domain/Problem';
import useFormat from './useFormat';

// A good number can pass through these on its way, so they wait until the field
// is left. An empty field complains only after Save, and the rest at once.
const HALF_TYPED = [
  'notANumber',
  'notPositive',
  'groups',
  'range',
  'noFractions',
];

// The state of a set of fields. `values` is what was typed, and `cast` is what it
// means, worked out once for each keystroke. The fields start again whenever
// `initialValues` come to differ.
const useFields = (initialValues, schemaFor) => {
  const {locale} = useFormat();
  const {values, touched, dirty, setFieldValue, setFieldTouched, resetForm} =
    useFormik({
      initialValues,
      enableReinitialize: true,
      validateOnBlur: false,
      validateOnChange: false,
    });
  const [failedSaves, setFailedSaves] = useState(0);
  const {schema, cast} = useMemo(() => {
    const current = schemaFor(locale, values, initialValues);
    return {schema: current, cast: current.cast(values, {assert: false})};
  }, [schemaFor, locale, values, initialValues]);

  const isDue = (name, {code}) =>
    failedSaves > 0 ||
    (code !== 'required' &&
      (!HALF_TYPED.includes(code) || getIn(touched, name)));

  return {
    values,
    cast,
    dirty,
    failedSaves,
    set: setFieldValue,

    changedNames: () =>
      Object.keys(values).filter(
        name => !sameData(values[name], initialValues[name]),
      ),

    reset: () => {
      resetForm();
      setFailedSaves(0);
    },

    // Shows every problem if there is one. `isRestValid` covers what is not a field.
    check: (isRestValid = true) => {
      const isValid = isRestValid && schema.isValidSync(values);
      if (!isValid) setFailedSaves(count => count + 1);
      return isValid;
    },

    // The props of a field component.
    field: name => {
      const read = getIn(cast, name);
      const problem = isProblem(read) && isDue(name, read) ? read : null;
      return {
        name,
        value: getIn(values, name),
        problem,
        failedSaves: problem ? failedSaves : 0,
        onChange: setFieldValue,
        onLeave: setFieldTouched,
      };
    },
  };
};

export default useFields;
