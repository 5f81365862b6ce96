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
import StageTimeline from './StageTimeline';

const LINK_ICONS = {back: 'arrow-left', cancel: 'cancel'};

// `afterSaving` wraps an action so that the form's edits are saved first.
const StageCard = ({order, form, afterSaving}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const move = useStageMoves(order.id);
  const undo = useSelector(state => selectSession(state).undo);
  const moves = movesFrom(order.stage);
  const moveBy = name => afterSaving(() => move(moves[name]));
  const forward = ['advance', 'reopen'].find(name => moves[name]);
  const canUndo = undo?.order.id === order.id && !form.hasChanges;
  const links = Object.keys(LINK_ICONS).filter(name => moves[name]);

  return (
    <>
      {moves.reopen ? null : <StageTimeline stage={order.stage} />}
      {forward ? (
        <ActionButton
          label={t(`stageAction.${forward}`, {
            stage: t(`stage.${moves[forward]}`),
          })}
          onPress={moveBy(forward)}
          testID={`order-${forward}`}
        />
      ) : null}
      {links.length || canUndo ? (
        <Cluster style={styles.links}>
          {links.map(name => (
            <LinkButton
              key={name}
              icon={LINK_ICONS[name]}
              label={t(`stageAction.${name}`)}
              onPress={moveBy(name)}
              testID={`order-${name}`}
            />
          ))}
          {canUndo ? (
            <LinkButton
              icon="undo"
              label={t('stageAction.undo')}
              onPress={form.action(() => dispatch(undoMove()))}
              testID="order-undo"
            />
          ) : null}
        </Cluster>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  links: {
    columnGap: 0,
    justifyContent: 'space-between',
    marginTop: -4,
    marginBottom: -8,
  },
});

export default StageCard;
