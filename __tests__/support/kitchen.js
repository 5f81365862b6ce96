// A sponge for 10 that costs 10.00 USD, a buttercream for 10 that costs 4.00,
// two customers and, unless `order` is null, a cake for 25 that is priced at 100.00.
export const stockKitchen =
  (order = {}) =>
  async bakery => {
    const flour = await bakery.addIngredient({
      name: 'Flour',
      packPrice: '2.0000',
    });
    const butter = await bakery.addIngredient({
      name: 'Butter',
      packPrice: '4.0000',
      packQty: '250.0000',
      packUnit: 'g',
    });
    const sponge = await bakery.addRecipe({
      name: 'Sponge',
      lines: [
        [flour, '1000', 'g'],
        [butter, '500', 'g'],
      ],
    });
    await bakery.addRecipe({
      name: 'Buttercream',
      lines: [[butter, '250', 'g']],
    });
    const rivera = await bakery.addCustomer({name: 'Rivera'});
    await bakery.addCustomer({name: 'Okafor'});
    const addCake = fields =>
      bakery.addOrder({
        recipe: sponge,
        customerId: rivera.id,
        servings: 25,
        labourHours: '2.0000',
        hourlyRate: '15.0000',
        decorationCost: '10.0000',
        overheadCost: '5.0000',
        ...fields,
      });
    return {
      bakery,
      flour,
      butter,
      sponge,
      addCake,
      cake: order && (await addCake(order)),
    };
  };
