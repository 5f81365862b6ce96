import {useCallback, useEffect} from 'react';

// A field that a helper field can fill, as a cup's weight fills a density.
// `derivedText` is the helper's result, or null. Typing in the field itself
// empties the helper. Returns the field's props.
const useLinkedField = (form, name, helperName, derivedText) => {
  const {set} = form;

  useEffect(() => {
    if (derivedText !== null) set(name, derivedText);
  }, [set, name, derivedText]);

  const onChange = useCallback(
    (_, text) => {
      set(helperName, '');
      set(name, text);
    },
    [set, name, helperName],
  );

  return {...form.field(name), onChange};
};

export default useLinkedField;
