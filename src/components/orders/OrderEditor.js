import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useLineEditor from '../../hooks/useLineEditor';
import useLineSettings from '../../hooks/useLineSettings';
import useOrderDraft from '../../hooks/useOrderDraft';
import useOrderSave from '../../hooks/useOrderSave';
import usePrompts from '../../hooks/usePrompts';
import useRecipeSnapshots from '../../hooks/useRecipeSnapshots';
import {selectOpenPriceChoice} from '../../store/selectors';
import Section from '../common/Section';
import FormPage from '../forms/FormPage';
import NotesField from '../forms/NotesField';
import CostPanel from '../pricing/CostPanel';
import DecorationFields from '../pricing/DecorationFields';
import EarningsPanel from '../pricing/EarningsPanel';
import LabourFields from '../pricing/LabourFields';
import OverheadFields from '../pricing/OverheadFields';
import PriceBar from '../pricing/PriceBar';
import PriceWarnings from '../pricing/PriceWarnings';
import FromPastButton from '../reuse/FromPastButton';
import DeleteOrderButton from './DeleteOrderButton';
import OrderBasics from './OrderBasics';
import OrderHead from './OrderHead';
import OrderRecipes from './OrderRecipes';

const OrderEditor = ({base, isNew}) => {
  const {t} = useTranslation();
  const {toast} = usePrompts();
  const draft = useOrderDraft(base);
  const {form, order, figures, cautions, cake, unreadable} = draft;
  const [timesAsked, setTimesAsked] = useState(0);
  const comparison = useSelector(
    state => order && selectOpenPriceChoice(state, order, cake.lines),
  );
  const save = useOrderSave(draft, isNew);
  const snapshots = useRecipeSnapshots(draft);
  const editor = useLineEditor(draft.changeLines);
  const settings = useLineSettings(draft);

  const saveAndClose = form.action(async () => {
    if (!(await save())) return;
    form.close();
    toast(t('order.saved'));
  });

  return (
    <FormPage
      footer={
        <PriceBar
          order={order}
          figures={figures}
          cautions={cautions}
          hasOldPrices={Boolean(comparison)}
          reason={
            cake.parts.length && unreadable
              ? t('order.needsField', {field: t(`field.${unreadable}`)})
              : t('order.needsRecipe')
          }
          label={t('common.save')}
          onShowCautions={
            cautions.length ? () => setTimesAsked(timesAsked + 1) : null
          }
          onSave={saveAndClose}
        />
      }>
      {isNew ? null : (
        <OrderHead draft={draft} comparison={comparison} save={save} />
      )}
      <OrderBasics draft={draft} snapshots={snapshots} isNew={isNew}>
        {isNew && !cake.parts.length ? <FromPastButton form={form} /> : null}
      </OrderBasics>
      <OrderRecipes
        draft={draft}
        settings={settings}
        editor={editor}
        snapshots={snapshots}
      />
      <LabourFields draft={draft} />
      <DecorationFields draft={draft} />
      <OverheadFields draft={draft} />
      <CostPanel draft={draft}>
        <PriceWarnings
          draft={draft}
          timesAsked={timesAsked}
          onEditLine={line => editor.edit(line, settings[line.part])}
        />
      </CostPanel>
      <EarningsPanel draft={draft} />
      <Section>
        <NotesField {...form.field('notes')} hint={t('order.notesHint')} />
        {isNew ? null : <DeleteOrderButton draft={draft} />}
      </Section>
    </FormPage>
  );
};

export default OrderEditor;
