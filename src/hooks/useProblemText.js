import {useTranslation} from 'react-i18next';
import {isProblem} from '../domain/Problem';
import {reportError} from '../services/crashReports';

// Words a failure. One that the app did not foresee is also reported.
const useProblemText = () => {
  const {t, i18n} = useTranslation();
  return error => {
    if (!isProblem(error)) {
      if (i18n.exists(`deviceProblem.${error?.code}`))
        return t(`deviceProblem.${error.code}`);
      reportError(error);
      return t('problem.unexpected');
    }
    const {field, type, position} = error.params;
    const cause = t(`problem.${error.code}`, {replace: error.params});
    const inField = field ? t('problemPlace.field', {field, cause}) : cause;
    return type
      ? t('problemPlace.record', {type, position, cause: inField})
      : inField;
  };
};

export default useProblemText;
