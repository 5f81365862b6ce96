import {useTranslation} from 'react-i18next';
import {MAX_LINES} from '../../constants/limits';
import LinkButton from '../buttons/LinkButton';
import AppText from '../common/AppText';

const AddLineButton = ({lineCount, onPress}) => {
  const {t} = useTranslation();
  return lineCount < MAX_LINES ? (
    <LinkButton
      icon="plus"
      label={t('line.add')}
      onPress={onPress}
      testID="line-add"
    />
  ) : (
    <AppText kind="detail">
      {t('problem.tooManyLines', {max: MAX_LINES})}
    </AppText>
  );
};

export default AddLineButton;
