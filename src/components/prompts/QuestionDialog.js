import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../buttons/ActionButton';
import AppText from '../common/AppText';
import FigureRows from '../common/FigureRows';
import TickBox from '../forms/TickBox';
import Cautions from '../pricing/Cautions';
import DialogFrame from './DialogFrame';

// `confirm`, `other` and `cancel` are button labels. A null `cancel` leaves just OK.
// `main` names the prominent one, which is the safer where confirming `isGrave`.
const QuestionDialog = ({
  title,
  text,
  rows = [],
  cautions = [],
  isGrave,
  tick,
  confirm,
  other,
  cancel,
  main = isGrave ? (other ? 'other' : 'cancel') : 'confirm',
  onAnswer,
}) => {
  const {t} = useTranslation();
  const [isTicked, setIsTicked] = useState(tick?.startsTicked);

  const button = (answer, label) =>
    label ? (
      <ActionButton
        isMain={answer === main}
        tone={isGrave && answer === 'confirm' ? 'error' : undefined}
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
          detail={tick.detail}
          isTicked={isTicked}
          onChange={next => {
            setIsTicked(next);
            tick.onChange(next);
          }}
          testID="dialog-tick"
        />
      ) : null}
      <Cautions cautions={cautions} />
    </DialogFrame>
  );
};

export default QuestionDialog;
