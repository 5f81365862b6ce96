import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../buttons/ActionButton';
import AppText from '../common/AppText';
import FigureRows from '../common/FigureRows';
import TickBox from '../forms/TickBox';
import DialogFrame from './DialogFrame';

// `confirm`, `other` and `cancel` are button labels. A null `cancel` leaves just OK.
const QuestionDialog = ({
  title,
  text,
  rows = [],
  tick,
  confirm,
  other,
  cancel,
  onAnswer,
}) => {
  const {t} = useTranslation();
  const [isTicked, setIsTicked] = useState(tick?.startsTicked);

  const button = (answer, label) =>
    label ? (
      <ActionButton
        isMain={answer === 'confirm'}
        label={label}
        onPress={() => onAnswer(answer)}
        testID={`dialog-${answer}`}
      />
    ) : null;

  return (
    <DialogFrame
      title={title}
      onDismiss={() => onAnswer(null)}
      buttons={
        <>
          {button('cancel', cancel === undefined ? t('common.cancel') : cancel)}
          {button('other', other)}
          {button('confirm', confirm ?? t('common.ok'))}
        </>
      }>
      {text ? <AppText>{text}</AppText> : null}
      <FigureRows rows={rows} />
      {tick ? (
        <TickBox
          label={tick.label}
          isTicked={isTicked}
          onChange={next => {
            setIsTicked(next);
            tick.onChange(next);
          }}
          testID="dialog-tick"
        />
      ) : null}
    </DialogFrame>
  );
};

export default QuestionDialog;
