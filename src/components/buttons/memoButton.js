import {memo, useCallback, useLayoutEffect, useRef} from 'react';

// As React's memo, but a new `onPress` alone does not draw the button again. A
// form makes new handlers on every keystroke.
const memoButton = Button => {
  const Memoised = memo(Button);
  const WithLatestPress = ({onPress, ...props}) => {
    const latest = useRef(onPress);
    useLayoutEffect(() => {
      latest.current = onPress;
    });
    const press = useCallback(() => latest.current(), []);
    return <Memoised {...props} onPress={press} />;
  };
  return WithLatestPress;
};

export default memoButton;
