import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import useProblemText from './useProblemText';
import usePrompts from './usePrompts';

// Wraps a screen's actions. While one runs, further taps do nothing, and a
// failure is shown with the screen left as it was.
const useAction = () => {
  const {t} = useTranslation();
  const {ask} = usePrompts();
  const problemText = useProblemText();
  const isRunning = useRef(false);

  return action =>
    async (...values) => {
      if (isRunning.current) return;
      isRunning.current = true;
      try {
        await action(...values);
      } catch (error) {
        ask({
          title: t('common.failed'),
          text: problemText(error),
          cancel: null,
        });
      } finally {
        isRunning.current = false;
      }
    };
};

export default useAction;
