import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {TAP_SIZE} from '../../constants/theme';
import memoButton from '../buttons/memoButton';
import Tappable from '../buttons/Tappable';
import AppText from '../common/AppText';
import Cluster from '../common/Cluster';
import Glyph from '../common/Glyph';
import FieldFrame from './FieldFrame';

// A label, the chosen value and a chevron. Tapping it opens a list.
const ChoiceRow = ({text, onPress, ...field}) => {
  const {name, label, problem} = field;
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <FieldFrame {...field}>
      <Tappable
        onPress={onPress}
        style={[
          styles.row,
          {borderColor: problem ? colors.error : colors.line},
        ]}
        testID={`field-${name}`}>
        <View style={styles.content}>
          <Cluster style={styles.texts}>
            <AppText tone="muted">{label}</AppText>
            <AppText
              kind={text ? 'strong' : 'body'}
              tone="link"
              style={styles.value}>
              {text || t('common.choose')}
            </AppText>
          </Cluster>
          <Glyph name="chevron-right" />
        </View>
      </Tappable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: TAP_SIZE,
    justifyContent: 'center',
    paddingVertical: 6,
    borderBottomWidth: 1,
  },
  content: {flexDirection: 'row', alignItems: 'center', gap: 8},
  texts: {flex: 1},
  value: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
});

export default memoButton(ChoiceRow);
