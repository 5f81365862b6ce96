import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {removeIngredient} from '../../store/commands/ingredients';
import {selectRecipesUsing} from '../../store/selectors';
import DeleteButton from '../buttons/DeleteButton';
import AppText from '../common/AppText';
import Section from '../common/Section';

// The recipes that stand in the way of deleting, or else the Delete button.
const IngredientUses = ({form, ingredient}) => {
  const {t} = useTranslation();
  const recipes = useSelector(state =>
    selectRecipesUsing(state, ingredient.id),
  );

  return recipes.length ? (
    <Section title={t('ingredient.usedIn')} testID="ingredient-uses">
      <AppText kind="detail">{t('ingredient.cannotDelete')}</AppText>
      {recipes.map(({id, name}) => (
        <AppText key={id}>{name}</AppText>
      ))}
    </Section>
  ) : (
    <Section>
      <DeleteButton
        form={form}
        label={t('ingredient.delete')}
        name={ingredient.name}
        text={t('ingredient.deleteText')}
        command={removeIngredient(ingredient.id)}
      />
    </Section>
  );
};

export default IngredientUses;
