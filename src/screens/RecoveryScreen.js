import {useTranslation} from 'react-i18next';
import WholeScreenNote from '../components/app/WholeScreenNote';
import BackupButtons from '../components/backup/BackupButtons';
import ActionButton from '../components/buttons/ActionButton';
import AppText from '../components/common/AppText';

const RecoveryScreen = ({cause, onRetry}) => {
  const {t} = useTranslation();
  return (
    <WholeScreenNote
      icon="database-alert-outline"
      title={t('recovery.title')}
      text={`${t(`problem.${cause}`)} ${t('recovery.text')}`}
      testID="recovery">
      <ActionButton
        isMain
        label={t('common.retry')}
        onPress={onRetry}
        testID="recovery-retry"
      />
      <BackupButtons canRestore />
      <AppText kind="detail">{t('recovery.exportHint')}</AppText>
    </WholeScreenNote>
  );
};

export default RecoveryScreen;
