import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Divider} from 'react-native-paper';
import {describeSheet} from '../../domain/sheet/describeSheet';
import {paperFor, sheetHtml} from '../../domain/sheet/sheetHtml';
import useAction from '../../hooks/useAction';
import useFormat from '../../hooks/useFormat';
import usePrompts from '../../hooks/usePrompts';
import useRecord from '../../hooks/useRecord';
import {savePdf, sharePdf} from '../../services/pdfFiles';
import ActionButton from '../buttons/ActionButton';
import AppText from '../common/AppText';
import FigureRow from '../common/FigureRow';
import FigureRows from '../common/FigureRows';
import Footer from '../common/Footer';
import Page from '../common/Page';
import Section from '../common/Section';

const SheetPreview = ({whole}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const action = useAction();
  const {toast} = usePrompts();
  const customer = useRecord('customers', whole.order.customerId);
  const sheet = describeSheet(whole, customer, format, t);

  const pdf = () => {
    const paper = paperFor(format.locale.country);
    return {html: sheetHtml(sheet, paper), title: sheet.title, paper};
  };
  const share = action(() => sharePdf(pdf()));
  const save = action(async () => {
    if ((await savePdf(pdf())) === 'saved') toast(t('sheet.saved'));
  });

  return (
    <Page
      footer={
        <Footer>
          <ActionButton
            label={t('sheet.saveTo')}
            onPress={save}
            testID="sheet-save"
          />
          <ActionButton
            isMain
            label={t('sheet.share')}
            onPress={share}
            testID="sheet-share"
          />
        </Footer>
      }>
      <ScrollView tabIndex={0} testID="sheet">
        <Section title={sheet.title}>
          <FigureRows rows={sheet.facts} />
        </Section>
        {sheet.notes ? (
          <Section title={sheet.notes.label}>
            <AppText>{sheet.notes.value}</AppText>
          </Section>
        ) : null}
        {sheet.parts.map(({name, servings, lines}, at) => (
          <Section key={at} title={`${name} · ${servings}`}>
            {lines.map((line, place) => (
              <Fragment key={place}>
                <Divider />
                <FigureRow {...line} valueKind="strong" />
              </Fragment>
            ))}
          </Section>
        ))}
      </ScrollView>
    </Page>
  );
};

export default SheetPreview;
