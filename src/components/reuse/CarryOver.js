import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Section from '../common/Section';
import TickBox from '../forms/TickBox';

// These belong to the earlier customer, so they come along only on request.
const CarryOver = ({form, source: {agreedPrice, notes, currency}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  if (agreedPrice === null && !notes.trim()) return null;

  const tick = name => ({
    isTicked: form.values[name],
    onChange: isTicked => form.set(name, isTicked),
    testID: `field-${name}`,
  });

  return (
    <Section title={t('reuse.carryOver')}>
      {agreedPrice === null ? null : (
        <TickBox
          {...tick('keepsPrice')}
          label={t('field.agreedPrice')}
          detail={format.money(agreedPrice, currency)}
        />
      )}
      {notes.trim() ? (
        <TickBox
          {...tick('keepsNotes')}
          label={t('field.notes')}
          detail={notes}
        />
      ) : null}
    </Section>
  );
};

export default CarryOver;
