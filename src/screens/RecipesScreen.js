import Catalogue from '../components/common/Catalogue';
import RecipeRow from '../components/recipes/RecipeRow';
import {ROUTES} from '../constants/routes';
import {selectRecipeSearch} from '../store/searchSelectors';

const RecipesScreen = () => (
  <Catalogue
    name="recipes"
    icon="book-open-variant"
    selectSearch={selectRecipeSearch}
    Row={RecipeRow}
    editRoute={ROUTES.recipe}
  />
);

export default RecipesScreen;
