import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import BackupButtons from '../components/backup/BackupButtons';
import AppText from '../components/common/AppText';
import Section from '../components/common/Section';
import ChoiceRow from '../components/forms/ChoiceRow';
import FormPage from '../components/forms/FormPage';
import NumberField from '../components/forms/NumberField';
import SaveFooter from '../components/forms/SaveFooter';
import {wallClockOf} from '../domain/dates';
import {settingsSchema} from '../domain/forms/recordForms';
import useCurrencyChange from '../hooks/useCurrencyChange';
import useForm from '../hooks/useForm';
import useFormat from '../hooks/useFormat';
import usePrompts from '../hooks/usePrompts';
import {putSettings} from '../store/commands/settings';
import {selectSession, selectSettings} from '../store/selectors';

const COST_FIELDS = ['defaultHourlyRate', 'defaultOverhead'];

const SettingsScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const {toast} = usePrompts();
  const settings = useSelector(selectSettings);
  const lastExportAt = useSelector(state => selectSession(state).lastExportAt);
  const initialValues = useMemo(
    () => ({
      defaultCurrency: settings.defaultCurrency,
      defaultHourlyRate: format.moneyField(
        settings.defaultHourlyRate,
        settings.defaultCurrency,
      ),
      defaultOverhead: format.moneyField(
        settings.defaultOverhead,
        settings.defaultCurrency,
      ),
      defaultMarginPct: format.field(settings.defaultMarginPct),
    }),
    [settings, format],
  );
  const form = useForm(initialValues, settingsSchema);
  const changeCurrency = useCurrencyChange(form);
  const currency = form.values.defaultCurrency;
  const amounts = COST_FIELDS.map(name => ({
    name,
    label: t(`field.${name}`),
    text: form.values[name],
  }));

  const save = form.onSave(async fields => {
    await dispatch(putSettings(fields));
    form.close();
    toast(t('settings.saved'));
  });

  return (
    <FormPage footer={<SaveFooter onSave={save} />}>
      <Section title={t('settings.defaults')}>
        <ChoiceRow
          name="defaultCurrency"
          label={t('field.currency')}
          text={currency}
          onPress={() => changeCurrency('defaultCurrency', amounts)}
        />
        {amounts.map(({name, label}) => (
          <NumberField
            key={name}
            {...form.field(name)}
            label={t('field.inCurrency', {label, currency})}
          />
        ))}
        <NumberField
          {...form.field('defaultMarginPct')}
          label={t('field.marginPct')}
        />
      </Section>
      <Section title={t('settings.backup')}>
        <AppText testID="last-export">
          {lastExportAt
            ? t('backup.lastExport', {
                time: format.dueAt(wallClockOf(new Date(lastExportAt))),
              })
            : t('backup.neverExported')}
        </AppText>
        <BackupButtons canRestore />
      </Section>
      <Section title={t('settings.about')}>
        <AppText>{t('settings.onlyBackup')}</AppText>
        <AppText kind="detail">{t('settings.privacy')}</AppText>
        <AppText kind="detail">{t('settings.credit')}</AppText>
      </Section>
    </FormPage>
  );
};

export default SettingsScreen;
