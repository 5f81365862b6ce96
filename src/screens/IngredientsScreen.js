import Catalogue from '../components/common/Catalogue';
import IngredientRow from '../components/ingredients/IngredientRow';
import {ROUTES} from '../constants/routes';
import {selectIngredientSearch} from '../store/searchSelectors';

const IngredientsScreen = () => (
  <Catalogue
    name="ingredients"
    icon="sack"
    selectSearch={selectIngredientSearch}
    Row={IngredientRow}
    editRoute={ROUTES.ingredient}
  />
);

export default IngredientsScreen;
