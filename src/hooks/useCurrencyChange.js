import {useTranslation} from 'react-i18next';
import {ROUTES} from '../constants/routes';
import usePrompts from './usePrompts';
import useVisit from './useVisit';

// Has her pick a currency, and then confirm or re-enter the amounts already
// typed, so that money is never relabelled silently. `amounts` are {name, label,
// text}. Resolves with the new currency, or null if it stays.
const useCurrencyChange = form => {
  const {t} = useTranslation();
  const {ask} = usePrompts();
  const visit = useVisit();

  return async (field, amounts, note) => {
    const from = form.values[field];
    const to = await visit(ROUTES.currencies, {current: from});
    if (!to || to === from) return null;
    const typed = amounts.filter(({text}) => !['', '0'].includes(text.trim()));
    if (typed.length || note) {
      const answer = await ask({
        title: t('currencyChange.title', {from, to}),
        text: [t('currencyChange.text'), note].filter(Boolean).join(' '),
        rows: typed.map(({label, text}) => ({label, value: `${text} ${to}`})),
        isGrave: typed.length > 0,
        confirm: typed.length
          ? t('currencyChange.keep')
          : t('currencyChange.change'),
        other: typed.length ? t('currencyChange.reenter') : null,
      });
      if (answer === 'other') typed.forEach(({name}) => form.set(name, ''));
      else if (answer !== 'confirm') return null;
    }
    form.set(field, to);
    return to;
  };
};

export default useCurrencyChange;
