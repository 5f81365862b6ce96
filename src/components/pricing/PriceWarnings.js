import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useReveal from '../../hooks/useReveal';
import LinkButton from '../buttons/LinkButton';
import Cautions from './Cautions';
import ExcludedLines from './ExcludedLines';
import MatchSizeButton from './MatchSizeButton';

// Every caution in full, with its fix. Each rise of `timesAsked` scrolls here.
const PriceWarnings = ({draft, timesAsked, onEditLine}) => {
  const {t} = useTranslation();
  const {anchor, page} = useReveal();
  const {form, order, cautions} = draft;
  useEffect(() => {
    if (timesAsked) page.show(anchor);
  }, [timesAsked, page, anchor]);
  if (!cautions.length) return null;

  const fixes = {
    excluded: <ExcludedLines draft={draft} onEditLine={onEditLine} />,
    sizes: <MatchSizeButton draft={draft} />,
    resized: (
      <LinkButton
        icon="check"
        label={t('caution.reviewed')}
        onPress={() => form.set('reviewedServings', order.servings)}
        testID="order-reviewed"
      />
    ),
  };
  return (
    <View ref={anchor} collapsable={false} style={styles.list}>
      <Cautions cautions={cautions} fixes={fixes} />
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: 8},
});

export default PriceWarnings;
