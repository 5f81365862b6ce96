// Grams per US cup or spoon, from the USDA National Nutrient Database for
// Standard Reference (public domain). Each row ends with its NDB number.
// prettier-ignore
export const DENSITY_PRESETS = [
  ['allPurposeFlour', '125', 'cup', 'flour, plain flour, all purpose flour, wheat flour, maida'], // 20081
  ['selfRaisingFlour', '125', 'cup', 'self raising flour, self rising flour'], // 20082
  ['breadFlour', '137', 'cup', 'bread flour, strong flour, strong bread flour'], // 20083
  ['cakeFlour', '137', 'cup', 'cake flour, sponge flour'], // 20084
  ['wholeWheatFlour', '120', 'cup', 'whole wheat flour, wholewheat flour, wholemeal flour, wholegrain flour, whole grain flour'], // 20080
  ['riceFlour', '158', 'cup', 'rice flour'], // 20061
  ['cornstarch', '128', 'cup', 'cornstarch, corn starch, cornflour, corn flour, maize starch'], // 20027
  ['oats', '81', 'cup', 'oats, oatmeal'], // 08120
  ['granulatedSugar', '200', 'cup', 'sugar, granulated sugar, caster sugar, castor sugar'], // 19335
  ['brownSugarPacked', '220', 'cup', 'brown sugar, muscovado, muscovado sugar'], // 19334
  ['brownSugarUnpacked', '145', 'cup', 'brown sugar'], // 19334
  ['powderedSugar', '120', 'cup', 'powdered sugar, powder sugar, icing sugar, confectioners sugar'], // 19336
  ['powderedSugarSifted', '100', 'cup', 'powdered sugar, powder sugar, icing sugar, confectioners sugar'], // 19336
  ['honey', '339', 'cup', 'honey'], // 19296
  ['molasses', '337', 'cup', 'molasses, treacle'], // 19304
  ['mapleSyrup', '315', 'cup', 'maple syrup'], // 19353
  ['cornSyrup', '341', 'cup', 'corn syrup'], // 19350
  ['butter', '227', 'cup', 'butter, butter sticks, sweet cream butter'], // 01001
  ['margarine', '227', 'cup', 'margarine'], // 04610
  ['shortening', '205', 'cup', 'shortening'], // 04615
  ['canolaOil', '218', 'cup', 'canola oil, rapeseed oil, oil'], // 04582
  ['sunflowerOil', '218', 'cup', 'sunflower oil, oil'], // 04506
  ['oliveOil', '216', 'cup', 'olive oil'], // 04053
  ['coconutOil', '218', 'cup', 'coconut oil'], // 04047
  ['milk', '244', 'cup', 'milk'], // 01077
  ['buttermilk', '245', 'cup', 'buttermilk, butter milk'], // 01088
  ['heavyCream', '238', 'cup', 'cream, heavy cream, double cream, whipping cream, heavy whipping cream'], // 01053
  ['sourCream', '230', 'cup', 'sour cream, soured cream'], // 01056
  ['creamCheese', '232', 'cup', 'cream cheese, soft cheese'], // 01017
  ['yogurt', '245', 'cup', 'yogurt, yoghurt, milk yogurt'], // 01116
  ['condensedMilk', '306', 'cup', 'condensed milk'], // 01095
  ['evaporatedMilk', '252', 'cup', 'evaporated milk'], // 01096
  ['eggWhite', '243', 'cup', 'egg white'], // 01124
  ['cocoa', '86', 'cup', 'cocoa, cocoa powder, cacao, cacao powder'], // 19165
  ['chocolateChips', '168', 'cup', 'chocolate chips, choc chips, milk chocolate chips'], // 19080
  ['whiteChocolateChips', '170', 'cup', 'white chocolate chips, white choc chips'], // 19087
  ['bakingPowder', '4.6', 'tsp', 'baking powder'], // 18369
  ['bakingSoda', '4.6', 'tsp', 'baking soda, bicarbonate of soda, bicarb, bicarb soda, bicarbonate soda, sodium bicarbonate'], // 18372
  ['creamOfTartar', '3.0', 'tsp', 'cream of tartar'], // 18373
  ['salt', '6.0', 'tsp', 'salt'], // 02047
  ['vanillaExtract', '4.2', 'tsp', 'vanilla, vanilla extract, vanilla essence'], // 02050
  ['cinnamon', '2.6', 'tsp', 'cinnamon, cinnamon powder'], // 02010
  ['groundAlmonds', '95', 'cup', 'ground almonds, almond flour, almond meal'], // 12061
  ['walnuts', '117', 'cup', 'walnuts'], // 12155
  ['pecans', '109', 'cup', 'pecans, pecan nuts'], // 12142
  ['shreddedCoconut', '93', 'cup', 'shredded coconut, flaked coconut, coconut'], // 12179
  ['raisins', '145', 'cup', 'raisins, sultanas'], // 09298
  ['carrot', '110', 'cup', 'carrots'], // 11124
  ['banana', '225', 'cup', 'bananas'], // 09040
  ['lemonJuice', '244', 'cup', 'lemon juice'], // 09152
  ['peanutButter', '258', 'cup', 'peanut butter'], // 16098
  ['jam', '20', 'tbsp', 'jam, preserves'], // 19297
].map(([id, grams, per, names]) => ({id, grams, per, names: names.split(', ')}));

// Words in the names above that say nothing about which food it is.
export const NEUTRAL_WORDS =
  'all purpose plain white whole ground soft of baking strong double sweet'.split(
    ' ',
  );

// Words that may follow a food's name without changing which food it is.
export const TRAILING_WORDS =
  `bag block bottle box bulk chopped fine fresh g grated ground halve kg l large
  lb mashed melted ml organic oz pack packed piece plain pure salted semi sifted
  skim skimmed small softened sweetened tin tub unsalted unsweetened white whole`.split(
    /\s+/,
  );

// Other words that make it a different food: "cashew butter" is not butter.
export const OTHER_FOOD_WORDS =
  `apple barley bean biscoff biscuit bran brandy buckwheat candy caramel cashew
  cassava chestnut chickpea clotted coarse coffee cookie crumb cube curd demerara
  desiccated dried dry emulsion essential flake flavor flavoring flavour
  flavouring fondant frosting garlic gluten gram hazelnut hemp ice invert irish
  kosher macadamia malted mango millet mint nib orange paste pastry pear
  pearl peppermint pistachio pod potato pumpkin quinoa rock rye seed semolina
  sesame shea single sorghum soy soya spelt spray sprinkle tapioca whipped yolk`.split(
    /\s+/,
  );
