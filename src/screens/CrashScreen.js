import {useTranslation} from 'react-i18next';
import WholeScreenNote from '../components/app/WholeScreenNote';
import BackupButtons from '../components/backup/BackupButtons';
import ActionButton from '../components/buttons/ActionButton';

const CrashScreen = ({onRetry}) => {
  const {t} = useTranslation();
  return (
    <WholeScreenNote
      icon="alert-circle-outline"
      title={t('crash.title')}
      text={t('crash.text')}
      testID="crash">
      <ActionButton
        isMain
        label={t('common.retry')}
        onPress={onRetry}
        testID="crash-retry"
      />
      <BackupButtons />
    </WholeScreenNote>
  );
};

export default CrashScreen;
