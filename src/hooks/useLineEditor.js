import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {ROUTES} from '../constants/routes';
import {upsert} from '../domain/collections';
import {pricedFrom} from '../domain/costing/lineCost';
import {newId} from '../domain/newId';
import {selectRecord, selectStartingUnit} from '../store/selectors';
import useVisit from './useVisit';

// Adds and edits the lines of a draft through the line screen. `changeLines`
// takes an updater. A `setting` tells that screen where the line belongs:
// {scale, servings, currency, isFrozen}, all optional.
const useLineEditor = changeLines => {
  const store = useStore();
  const visit = useVisit();

  return useMemo(() => {
    const edit = async (line, setting) => {
      const reply = await visit(ROUTES.line, {line, ...setting});
      if (reply?.line) changeLines(lines => upsert(lines, reply.line));
      if (reply?.isRemoved)
        changeLines(lines => lines.filter(({id}) => id !== line.id));
      return reply;
    };

    const add = async (setting, part) => {
      const id = await visit(ROUTES.ingredients);
      if (!id) return;
      const ingredient = selectRecord(store.getState(), 'ingredients', id);
      const unit = selectStartingUnit(store.getState(), ingredient);
      const reply = await edit(
        pricedFrom({id: newId(), part, amount: null, unit}, ingredient),
        setting,
      );
      if (reply?.wantsAnother) await add(setting, part);
    };

    return {add, edit};
  }, [changeLines, store, visit]);
};

export default useLineEditor;
