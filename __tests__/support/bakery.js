import {newId} from '../../src/domain/newId';
import {blankOrder} from '../../src/domain/orders/orderRecord';
import {withRecipeAt} from '../../src/domain/orders/snapshots';
import {readBackup} from '../../src/storage/backup/readBackup';
import {createPacer} from '../../src/storage/createPacer';
import {
  replaceRecords,
  streamBackup,
  streamSalvage,
} from '../../src/store/commands/backups';
import {putCustomer} from '../../src/store/commands/customers';
import {putIngredient} from '../../src/store/commands/ingredients';
import {finishOpening, openRecords} from '../../src/store/commands/launch';
import {loadOrder, putOrder} from '../../src/store/commands/orders';
import {putPayment} from '../../src/store/commands/payments';
import {putRecipe} from '../../src/store/commands/recipes';
import {createAppStore} from '../../src/store/createAppStore';
import {
  selectIngredientsById,
  selectRecipeLines,
  selectRecord,
  selectSettings,
  selectWholeOrder,
} from '../../src/store/selectors';
import {createFakeStore} from './fakes/keyValueStores';

const LOCALE = {
  decimal: '.',
  group: ',',
  country: 'US',
  uses24HourClock: false,
};

const ignoreProgress = () => {};

// The app's store, launched on a key-value store, with short ways to fill it.
// Each `add…` takes the fields that matter to a test and resolves with the
// saved record.
export const openBakery = async (disk = createFakeStore()) => {
  const {dispatch, getState} = createAppStore(disk, LOCALE);
  await dispatch(openRecords());
  if (getState().session.status === 'ready') await dispatch(finishOpening());

  const record = (type, id) => selectRecord(getState(), type, id);

  const add = async (type, put, fields) => {
    const draft = {id: newId(), ...fields};
    await dispatch(put(draft));
    return record(type, draft.id);
  };

  const textOf = async stream => {
    const pieces = [];
    await dispatch(stream(async text => pieces.push(text), ignoreProgress));
    return pieces.join('');
  };

  const bakery = {
    disk,
    dispatch,
    getState,
    record,
    restart: () => openBakery(disk),

    // {order, lines, payments}, or undefined if there is no such order.
    wholeOrder: async id => {
      await dispatch(loadOrder(id));
      return selectWholeOrder(getState(), id);
    },

    addIngredient: fields =>
      add('ingredients', putIngredient, {
        name: 'Flour',
        currency: 'USD',
        packPrice: '2.5000',
        packQty: '1.0000',
        packUnit: 'kg',
        densityGPerMl: null,
        ...fields,
      }),

    addCustomer: fields =>
      add('customers', putCustomer, {name: 'Rivera', ...fields}),

    // Each line is [ingredient, amount, unit].
    addRecipe: ({lines = [], ...fields} = {}) =>
      add(
        'recipes',
        recipe =>
          putRecipe({
            recipe,
            lines: lines.map(([ingredient, amount, unit]) => ({
              id: newId(),
              ingredientId: ingredient.id,
              amount,
              unit,
            })),
          }),
        {name: 'Sponge', baseServings: 10, ...fields},
      ),

    // Adds a customer too, unless given a `customerId`.
    addOrder: async ({recipe, ...fields}) => {
      const customerId = fields.customerId ?? (await bakery.addCustomer()).id;
      const state = getState();
      const {parts, lines} = withRecipeAt(
        {parts: [], lines: []},
        0,
        recipe,
        selectRecipeLines(state, recipe.id),
        selectIngredientsById(state),
      );
      return add('orders', order => putOrder({order, lines}), {
        ...blankOrder(selectSettings(state)),
        title: 'Birthday cake',
        servings: recipe.baseServings,
        parts,
        ...fields,
        customerId,
      });
    },

    addPayment: async (order, fields) => {
      const payment = {
        id: newId(),
        orderId: order.id,
        date: '2027-01-04',
        amount: '40.0000',
        kind: 'deposit',
        note: '',
        ...fields,
      };
      await dispatch(putPayment(payment));
      return payment;
    },

    exportText: () => textOf(streamBackup),
    salvageText: () => textOf(streamSalvage),

    restore: async text => {
      const {shelves} = await readBackup(text, createPacer(ignoreProgress));
      await dispatch(replaceRecords(shelves, ignoreProgress));
    },
  };
  return bakery;
};
