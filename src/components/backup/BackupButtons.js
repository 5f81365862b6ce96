import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar, useTheme} from 'react-native-paper';
import useBackup from '../../hooks/useBackup';
import ActionButton from '../buttons/ActionButton';
import AppText from '../common/AppText';

const BackupButtons = ({canRestore}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {exportBackup, restoreBackup, progress} = useBackup();
  return (
    <View style={styles.buttons}>
      <ActionButton
        label={t('backup.export')}
        onPress={exportBackup}
        testID="settings-export"
      />
      {canRestore ? (
        <ActionButton
          label={t('backup.restore')}
          onPress={restoreBackup}
          testID="settings-restore"
        />
      ) : null}
      {progress ? (
        <View style={styles.buttons} testID="backup-progress">
          <AppText kind="detail">{progress.label}</AppText>
          <View>
            <ProgressBar
              progress={progress.share}
              color={colors.link}
              aria-label={progress.label}
            />
          </View>
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {gap: 8},
});

export default BackupButtons;
