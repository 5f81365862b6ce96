import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {cautionsAbout, cautionText} from '../domain/costing/cautions';
import {selectIngredientsById} from '../store/selectors';
import useFormat from './useFormat';

// Gives the cautions about a priced {order, lines}, each with its text.
const useCautions = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const ingredients = useSelector(selectIngredientsById);
  return (cake, figures) =>
    cautionsAbout(cake, figures, ingredients).map(caution => ({
      ...caution,
      text: cautionText(caution, cake.order.currency, format, t),
    }));
};

export default useCautions;
