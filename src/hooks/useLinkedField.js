import {useCallback, useEffect, useEffectEvent, useRef} from 'react';

// A field that a helper field can fill, as a cup's weight fills a density.
// `derivedText` is the helper's result, or null. Emptying the helper brings back
// what the field held before, so no half-typed result stays. Typing in the field
// itself empties the helper. Returns the field's props.
const useLinkedField = (form, name, helperName, derivedText) => {
  const {set} = form;
  const link = useRef(null);

  const follow = useEffectEvent(text => {
    const current = form.values[name];
    // A save or a change of currency may have rewritten the field since.
    const isFilled = form.dirty && link.current?.filled === current;
    const before = isFilled ? link.current.before : current;
    link.current = text === null ? null : {before, filled: text};
    if ((text ?? before) !== current) set(name, text ?? before);
  });
  useEffect(() => {
    follow(derivedText);
  }, [derivedText]);

  const onChange = useCallback(
    (_, text) => {
      link.current = null;
      set(helperName, '');
      set(name, text);
    },
    [set, name, helperName],
  );

  return {...form.field(name), onChange};
};

export default useLinkedField;
