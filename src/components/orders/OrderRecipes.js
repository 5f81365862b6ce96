import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {MAX_LIST_ITEMS} from '../../constants/limits';
import LinkButton from '../buttons/LinkButton';
import AppText from '../common/AppText';
import RoundingRow from '../common/RoundingRow';
import Section from '../common/Section';
import PartCard from './PartCard';

const OrderRecipes = ({draft, settings, editor, snapshots}) => {
  const {t} = useTranslation();
  const {cake, figures, currency} = draft;
  if (!cake.parts.length) return null;

  return (
    <Section title={t('cost.ingredients')}>
      {settings[0].isFrozen ? (
        <AppText kind="detail">{t('order.frozen')}</AppText>
      ) : null}
      {cake.parts.map((_, at) => (
        <Fragment key={at}>
          {at ? <Divider /> : null}
          <PartCard
            draft={draft}
            at={at}
            setting={settings[at]}
            editor={editor}
            snapshots={snapshots}
          />
        </Fragment>
      ))}
      {figures ? (
        <RoundingRow
          rows={figures.partCosts}
          total={figures.ingredients}
          currency={currency}
        />
      ) : null}
      {cake.parts.length < MAX_LIST_ITEMS ? (
        <LinkButton
          icon="plus"
          label={t('part.add')}
          onPress={() => snapshots.choose(cake.parts.length)}
          testID="part-add"
        />
      ) : null}
    </Section>
  );
};

export default OrderRecipes;
