import {screen} from '@testing-library/react-native';
import ActionButton from '../../src/components/buttons/ActionButton';
import {putIngredient} from '../../src/store/commands/ingredients';
import {stockKitchen} from '../support/kitchen';
import {screenTest} from '../support/screenTest';

const {app, baker, sees, mentions, holds} = screenTest();

const openCake = async fields => {
  await app.seed(stockKitchen(fields));
  await app.tap('order-row');
};

const prominentAnswer = () =>
  screen
    .UNSAFE_getAllByType(ActionButton)
    .find(({props}) => props.isMain && props.testID.startsWith('dialog-')).props
    .label;

test.each([
  ['90.0000', '30', 'Use 107.14 USD'],
  ['150.0000', '30', '180.00 USD, the same per serving'],
  ['150.0000', '20', 'Keep 150.00 USD'],
])(
  'agreed at %s and resized to %s, the prominent answer is no price cut',
  async (agreedPrice, servings, answer) => {
    await openCake({agreedPrice});
    await baker.fill({servings});
    await app.tap('form-save');
    expect(prominentAnswer()).toBe(answer);
  },
);

test('a price typed before the costs grew is queried at Save', async () => {
  await openCake();
  await baker.fill({agreedPrice: '105', labourHours: '4'});
  await app.tap('form-save');
  await mentions('dialog', 'Keep 105.00 USD or use 142.86 USD?');
});

test('emptying the price per serving brings back the earlier price', async () => {
  await openCake({agreedPrice: '90.0000'});
  await app.tap('price-per-serving');
  await baker.fill({pricePerServing: '4'});
  await holds('agreedPrice', '100');
  await baker.fill({pricePerServing: ''});
  await holds('agreedPrice', '90');
});

describe('an agreed price that comes along with a reuse', () => {
  const startReuse = async (agreedPrice, butterPrice) => {
    await app.seed(async bakery => {
      const {butter} = await stockKitchen({stage: 'delivered', agreedPrice})(
        bakery,
      );
      await bakery.dispatch(putIngredient({...butter, packPrice: butterPrice}));
    });
    await app.tap('order-row');
    await baker.reuseFor('Okafor');
    await app.tap('field-keepsPrice');
  };

  test('is queried at a new size, however high it is', async () => {
    await startReuse('150.0000', '4.0000');
    await baker.fill({servings: '30'});
    await app.tap('form-save');
    await app.tap('dialog-other');
    await holds('agreedPrice', '180');
  });

  test.each([
    ['on the order', ['prices-today']],
    ['at Confirm', ['order-advance', 'dialog-confirm']],
  ])("is queried when today's prices are taken %s", async (_, taps) => {
    await startReuse('100.0000', '5.4000');
    await app.tap('form-save');
    for (const id of taps) await app.tap(id);
    await mentions('dialog', 'Keep 100.00 USD or use 110.00 USD?');
    await app.tap('dialog-confirm');
    await holds('agreedPrice', '110');
    await sees('price-comparison');
  });
});
