import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';
import WholeScreenNote from '../components/app/WholeScreenNote';
import BackupButtons from '../components/backup/BackupButtons';
import ActionButton from '../components/buttons/ActionButton';
import Notice from '../components/common/Notice';
import billing from '../services/billing';
import {countRecords, selectSession} from '../store/selectors';

const hasRecords = state =>
  selectSession(state).status === 'blocked' ||
  ['ingredients', 'recipes', 'customers'].some(
    type => countRecords(state.shelves, type) > 0,
  );

// A purchase that succeeds takes this screen away, even after she stopped waiting.
const UnlockScreen = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const canExport = useSelector(hasRecords);
  const [isWaiting, setIsWaiting] = useState(false);
  const [notice, setNotice] = useState(null);
  const attempt = useRef(0);

  const settle = text => {
    attempt.current += 1;
    setIsWaiting(false);
    setNotice(text);
  };

  const askStore = request => async () => {
    const mine = ++attempt.current;
    setIsWaiting(true);
    setNotice(null);
    const text = await request().then(
      outcome =>
        outcome === 'pending' || outcome === 'nothingToRestore'
          ? t(`unlock.${outcome}`)
          : null,
      error => t(`unlock.${error.code}`, {reason: error.message}),
    );
    if (mine === attempt.current) settle(text);
  };

  return (
    <WholeScreenNote
      icon="cake-variant-outline"
      title={t('title.home')}
      text={t('unlock.text')}
      testID="unlock">
      {notice ? <Notice text={notice} testID="unlock-notice" /> : null}
      {isWaiting ? (
        <>
          <ActivityIndicator
            color={colors.link}
            aria-label={t('unlock.waiting')}
          />
          <ActionButton
            label={t('unlock.stop')}
            onPress={() => settle(null)}
            testID="unlock-cancel"
          />
        </>
      ) : (
        <>
          <ActionButton
            isMain
            label={t('unlock.buy')}
            onPress={askStore(() => billing.buy())}
            testID="unlock-buy"
          />
          <ActionButton
            label={t('unlock.restore')}
            onPress={askStore(() => billing.restore())}
            testID="unlock-restore"
          />
        </>
      )}
      {canExport ? <BackupButtons /> : null}
    </WholeScreenNote>
  );
};

export default UnlockScreen;
