import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {linesOfPart} from '../../domain/orders/snapshots';
import useFormat from '../../hooks/useFormat';
import LinkButton from '../buttons/LinkButton';
import AppText from '../common/AppText';
import Cluster from '../common/Cluster';
import FigureRow from '../common/FigureRow';
import NumberField from '../forms/NumberField';
import AddLineButton from '../lines/AddLineButton';
import RecipeUpdate from '../reuse/RecipeUpdate';
import PartLines from './PartLines';

// One recipe of an order, with its lines folded away until wanted.
const PartCard = ({draft, at, setting, editor, snapshots}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [isSizing, setIsSizing] = useState(false);
  const [isOpen, setIsOpen] = useState(false);
  const {form, cake, figures, currency} = draft;
  const part = cake.parts[at];
  const lines = useMemo(() => linesOfPart(cake.lines, at), [cake.lines, at]);
  const isOneOfMany = cake.parts.length > 1;
  const ownServings = form.field(`ownServings.${at}`);
  const count = draft.excluded.filter(line => line.part === at).length;
  const hasOwnSize = isSizing || Boolean(ownServings.value || part.servings);

  return (
    <View testID="order-part">
      <FigureRow
        isStrong
        label={part.name}
        value={
          figures
            ? format.money(figures.partCosts[at], currency)
            : t('common.noFigure')
        }
        testID="part-cost"
      />
      <AppText kind="detail" numberOfLines={2}>
        {[
          format.servings(setting.servings),
          ...(isOpen ? [] : lines.map(line => line.ingredientName)),
        ].join(' · ')}
      </AppText>
      {count ? (
        <AppText kind="detail" tone="error">
          {t('cost.excluded', {count})}
        </AppText>
      ) : null}
      <RecipeUpdate
        part={part}
        lines={lines}
        servings={setting.servings}
        onTake={() => snapshots.replace(at, part.recipeId)}
      />
      <Cluster>
        <LinkButton
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={
            isOpen ? t('part.hide') : t('part.show', {count: lines.length})
          }
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          testID="part-toggle"
        />
        {isOneOfMany && !hasOwnSize ? (
          <LinkButton
            icon="resize"
            label={t('part.ownSize')}
            onPress={() => setIsSizing(true)}
            testID="part-own-size"
          />
        ) : null}
      </Cluster>
      {hasOwnSize ? (
        <NumberField
          {...ownServings}
          value={ownServings.value ?? ''}
          autoFocus={isSizing}
          label={t('field.ownServings')}
          hint={t(ownServings.value ? 'part.scalesAlone' : 'part.followsOrder')}
        />
      ) : null}
      {isOpen ? (
        <>
          <PartLines lines={lines} setting={setting} editor={editor} />
          <Cluster>
            <AddLineButton
              lineCount={cake.lines.length}
              onPress={() => editor.add(setting, at)}
            />
            <LinkButton
              icon="content-save-outline"
              label={t('part.saveAsRecipe')}
              onPress={() => snapshots.saveAsRecipe(at)}
              testID="part-save"
            />
            {isOneOfMany ? (
              <>
                <LinkButton
                  icon="swap-horizontal"
                  label={t('part.replace')}
                  onPress={() => snapshots.choose(at)}
                  testID="part-replace"
                />
                <LinkButton
                  icon="close"
                  label={t('part.remove')}
                  onPress={() => snapshots.remove(at)}
                  testID="part-remove"
                />
              </>
            ) : null}
          </Cluster>
        </>
      ) : null}
    </View>
  );
};

export default PartCard;
