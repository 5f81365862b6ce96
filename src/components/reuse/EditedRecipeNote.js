import {useTranslation} from 'react-i18next';
import useRecord from '../../hooks/useRecord';
import Notice from '../common/Notice';

const EditedRecipeNote = ({part}) => {
  const {t} = useTranslation();
  const recipe = useRecord('recipes', part.recipeId);
  return recipe && recipe.revision !== part.recipeRevision ? (
    <Notice
      text={t('reuse.recipeEdited', {name: recipe.name})}
      testID="recipe-edited"
    />
  ) : null;
};

export default EditedRecipeNote;
