import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';
import AppText from '../common/AppText';

const StagePill = ({stage, testID}) => {
  const {t} = useTranslation();
  const {stageColors} = useTheme();
  return (
    <View style={[styles.pill, {backgroundColor: stageColors[stage]}]}>
      <AppText kind="detail" tone="text" style={styles.text} testID={testID}>
        {t(`stage.${stage}`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {borderRadius: 12, paddingHorizontal: 10, paddingVertical: 3},
  text: {fontWeight: 'bold'},
});

export default StagePill;
