import {useTranslation} from 'react-i18next';
import ActionButton from '../buttons/ActionButton';
import Footer from '../common/Footer';

const SaveFooter = ({label, onSave}) => {
  const {t} = useTranslation();
  return (
    <Footer>
      <ActionButton
        isMain
        label={label ?? t('common.save')}
        onPress={onSave}
        testID="form-save"
      />
    </Footer>
  );
};

export default SaveFooter;
