import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {followIngredient} from '../domain/costing/priceChanges';
import {selectIngredientsById} from '../store/selectors';

// Lets unsaved lines follow an ingredient that is edited while they wait, as
// saved ones do. `onEdit` gets a function from lines to their new form.
const useIngredientEdits = onEdit => {
  const ingredients = useSelector(selectIngredientsById);
  const seen = useRef(ingredients);
  useEffect(() => {
    const earlier = seen.current;
    if (earlier === ingredients) return;
    seen.current = ingredients;
    for (const [id, after] of ingredients) {
      const before = earlier.get(id);
      if (before && before !== after)
        onEdit(lines => followIngredient(lines, before, after));
    }
  }, [ingredients, onEdit]);
};

export default useIngredientEdits;
