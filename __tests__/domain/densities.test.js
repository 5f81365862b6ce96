import {DENSITY_PRESETS} from '../../src/constants/densityPresets';
import {convertAmount} from '../../src/domain/units/convert';
import {
  densityFromWeight,
  isPlausibleDensity,
  presetsFor,
} from '../../src/domain/units/densities';
import presetNames from '../../src/locales/en/presets.json';
import {formatIn} from './locales';
import {fraction} from './properties';

// From the USDA National Nutrient Database for Standard Reference.
const USDA_WEIGHTS = [
  ['All-purpose flour', '125', 'cup'],
  ['Self-raising flour', '125', 'cup'],
  ['Bread flour', '137', 'cup'],
  ['Cake flour (unsifted, dipped)', '137', 'cup'],
  ['Whole-wheat flour', '120', 'cup'],
  ['Rice flour', '158', 'cup'],
  ['Cornstarch', '128', 'cup'],
  ['Oats', '81', 'cup'],
  ['Granulated sugar', '200', 'cup'],
  ['Brown sugar (packed)', '220', 'cup'],
  ['Brown sugar (unpacked)', '145', 'cup'],
  ['Powdered sugar (unsifted)', '120', 'cup'],
  ['Powdered sugar (sifted)', '100', 'cup'],
  ['Honey', '339', 'cup'],
  ['Molasses', '337', 'cup'],
  ['Maple syrup', '315', 'cup'],
  ['Corn syrup, light', '341', 'cup'],
  ['Butter, salted', '227', 'cup'],
  ['Butter, unsalted', '227', 'cup'],
  ['Margarine', '227', 'cup'],
  ['Shortening', '205', 'cup'],
  ['Canola oil', '218', 'cup'],
  ['Sunflower oil', '218', 'cup'],
  ['Olive oil', '216', 'cup'],
  ['Coconut oil', '218', 'cup'],
  ['Whole milk', '244', 'cup'],
  ['Buttermilk', '245', 'cup'],
  ['Heavy cream', '238', 'cup'],
  ['Sour cream', '230', 'cup'],
  ['Cream cheese', '232', 'cup'],
  ['Plain yogurt', '245', 'cup'],
  ['Condensed milk', '306', 'cup'],
  ['Evaporated milk', '252', 'cup'],
  ['Egg white', '243', 'cup'],
  ['Cocoa powder', '86', 'cup'],
  ['Chocolate chips, semisweet', '168', 'cup'],
  ['White chocolate chips', '170', 'cup'],
  ['Baking powder', '4.6', 'tsp'],
  ['Baking soda', '4.6', 'tsp'],
  ['Cream of tartar', '3.0', 'tsp'],
  ['Table salt', '6.0', 'tsp'],
  ['Vanilla extract', '4.2', 'tsp'],
  ['Ground cinnamon', '2.6', 'tsp'],
  ['Ground almonds', '95', 'cup'],
  ['Walnuts, chopped', '117', 'cup'],
  ['Pecans, chopped', '109', 'cup'],
  ['Shredded coconut, sweetened', '93', 'cup'],
  ['Raisins (not packed)', '145', 'cup'],
  ['Carrot, grated', '110', 'cup'],
  ['Banana, mashed', '225', 'cup'],
  ['Lemon juice', '244', 'cup'],
  ['Peanut butter', '258', 'cup'],
  ['Jam', '20', 'tbsp'],
];

const idsFor = name => presetsFor(name).map(({id}) => id);

test.each(USDA_WEIGHTS)('%s is offered at %s g per %s', (name, grams, per) => {
  const label = name.replace(/^Butter, .*/, 'Butter');
  const preset = presetsFor(name).find(({id}) => presetNames[id] === label);
  expect(preset).toMatchObject({grams, per});
});

test('every preset has a name and a USDA weight', () => {
  expect(Object.keys(presetNames)).toEqual(DENSITY_PRESETS.map(({id}) => id));
  // Salted and unsalted butter share one.
  expect(DENSITY_PRESETS).toHaveLength(USDA_WEIGHTS.length - 1);
});

test.each(USDA_WEIGHTS)(
  'the density of %s is plausible and gives back %s g per %s',
  (_, grams, per) => {
    const density = densityFromWeight(fraction(grams), per);
    expect(isPlausibleDensity(density)).toBe(true);
    expect(
      formatIn('en-US').amount(
        convertAmount(fraction(1), per, 'g', density),
        'g',
      ),
    ).toBe(`${Number(grams)} g`);
  },
);

test.each([
  ['Plain flour', ['allPurposeFlour']],
  ['Flour, plain', ['allPurposeFlour']],
  ['Strong white bread flour', ['breadFlour']],
  ['King Arthur Bread Flour', ['breadFlour']],
  ['Wholegrain flour', ['wholeWheatFlour']],
  ['Cornflour', ['cornstarch']],
  ['Icing sugar', ['powderedSugar', 'powderedSugarSifted']],
  ['Confectioner’s sugar', ['powderedSugar', 'powderedSugarSifted']],
  ['Golden caster sugar', ['granulatedSugar']],
  ['Sugar, light brown', ['brownSugarPacked', 'brownSugarUnpacked']],
  ['Bicarbonate of soda', ['bakingSoda']],
  ['Bicarbonate soda', ['bakingSoda']],
  ['BUTTER unsalted 250g', ['butter']],
  ['Butter (Kerrygold)', ['butter']],
  ['1 lb sweet cream butter', ['butter']],
  ['Peanut butter', ['peanutButter']],
  ['Buttermilk', ['buttermilk']],
  ['Butter milk', ['buttermilk']],
  ['Heavy whipping cream', ['heavyCream']],
  ['Double cream', ['heavyCream']],
  ['Sweetened condensed milk', ['condensedMilk']],
  ['Egg whites', ['eggWhite']],
  ['Almond flour', ['groundAlmonds']],
  ['Black treacle', ['molasses']],
  ['Strawberry jam', ['jam']],
])('%s is offered %j', (name, ids) => {
  expect(idsFor(name)).toEqual(ids);
});

test.each([
  '',
  'Cocoa butter',
  'Almond butter',
  'Pumpkin butter',
  'Butter beans',
  'Buttercream',
  'Butter icing',
  'Butterscotch',
  'Milk powder',
  'Dry milk',
  'Milk chocolate',
  'Coconut milk',
  'Coconut water',
  'Coconut flour',
  'Cocoa nibs',
  'Sugar paste',
  'Sugar flowers',
  'Sugar cubes',
  'Vanilla fondant',
  'Vanilla wafers',
  'Vanilla pods',
  'Peppermint oil',
  'Spelt flour',
  'Gluten free flour',
  'Cream crackers',
  'Irish cream',
  'Ice cream',
  'Cream cheese frosting',
  'Carrot cake mix',
  'Kosher salt',
  'Cinnamon sticks',
  'White eggs',
  'Egg white powder',
  'Oat bran',
  'Jam jar',
  'Сахар',
])('"%s" is offered nothing', name => {
  expect(idsFor(name)).toEqual([]);
});

test.each([
  ['0.0999', false],
  ['0.1000', true],
  ['2.5000', true],
  ['2.5001', false],
])('whether %s g/ml is plausible: %s', (density, isPlausible) => {
  expect(isPlausibleDensity(density)).toBe(isPlausible);
});
