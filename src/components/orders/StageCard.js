import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {movesFrom} from '../../domain/orders/stages';
import useStageMoves from '../../hooks/useStageMoves';
import {undoMove} from '../../store/commands/orders';
import {selectSession} from '../../store/selectors';
import ActionButton from '../buttons/ActionButton';
import LinkButton from '../buttons/LinkButton';
import Cluster from '../common/Cluster';
import StagePill from './StagePill';
import StageTimeline from './StageTimeline';

// `afterSaving` wraps an action so that the form's edits are saved first.
const StageCard = ({order, form, afterSaving}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const move = useStageMoves(order.id);
  const undo = useSelector(state => selectSession(state).undo);
  const {advance, back, cancel, reopen} = movesFrom(order.stage);
  const moveTo = stage => afterSaving(() => move(stage));

  return (
    <>
      <Cluster style={styles.spread}>
        <StagePill stage={order.stage} testID="order-stage" />
        {undo?.order.id === order.id && !form.hasChanges ? (
          <LinkButton
            icon="undo"
            label={t('stageAction.undo')}
            onPress={form.action(() => dispatch(undoMove()))}
            testID="order-undo"
          />
        ) : null}
      </Cluster>
      {reopen ? null : <StageTimeline stage={order.stage} />}
      {advance ? (
        <ActionButton
          label={t('stageAction.advance', {stage: t(`stage.${advance}`)})}
          onPress={moveTo(advance)}
          testID="order-advance"
        />
      ) : null}
      {reopen ? (
        <ActionButton
          label={t('stageAction.reopen')}
          onPress={moveTo(reopen)}
          testID="order-reopen"
        />
      ) : null}
      {back || cancel ? (
        <Cluster style={[styles.spread, styles.links]}>
          {back ? (
            <LinkButton
              icon="arrow-left"
              label={t('stageAction.back')}
              onPress={moveTo(back)}
              testID="order-back"
            />
          ) : null}
          {cancel ? (
            <LinkButton
              icon="cancel"
              label={t('stageAction.cancel')}
              onPress={moveTo(cancel)}
              testID="order-cancel"
            />
          ) : null}
        </Cluster>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  spread: {justifyContent: 'space-between', minHeight: 48, marginVertical: -8},
  links: {marginTop: -4},
});

export default StageCard;
