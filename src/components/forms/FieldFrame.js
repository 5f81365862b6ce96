import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useProblemText from '../../hooks/useProblemText';
import useReveal from '../../hooks/useReveal';
import AppText from '../common/AppText';

// A field with its problem, or else its hint, below it. `children` may be a
// function of {anchor, page}, for an input that reports its focus.
const FieldFrame = ({
  name,
  label,
  problem,
  failedSaves,
  hint,
  children,
  extras,
}) => {
  const {t} = useTranslation();
  const problemText = useProblemText();
  const cause = problem && problemText(problem);
  const reveal = useReveal(
    failedSaves,
    cause && t('problemPlace.field', {field: label, cause}),
  );
  return (
    <View ref={reveal.anchor} collapsable={false} style={styles.frame}>
      {typeof children === 'function' ? children(reveal) : children}
      {problem ? (
        <AppText
          kind="detail"
          tone="error"
          role="alert"
          testID={`error-${name}`}>
          {cause}
        </AppText>
      ) : hint ? (
        <AppText kind="detail" testID={`hint-${name}`}>
          {hint}
        </AppText>
      ) : null}
      {extras}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {gap: 3},
});

export default FieldFrame;
