import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import useNow from '../../hooks/useNow';
import Notice from '../common/Notice';
import DateTimeControl from './DateTimeControl';

const DueField = ({warnsIfPast = true, ...field}) => {
  const {t} = useTranslation();
  const now = useNow();
  return (
    <>
      <DateTimeControl {...field} hasTime label={t('field.dueAt')} />
      {warnsIfPast && field.value && field.value < now ? (
        <Notice text={t('order.dueInPast')} testID="due-warning" />
      ) : null}
    </>
  );
};

export default memo(DueField);
