import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {nudge} from '../../domain/collections';
import {describeLine} from '../../domain/costing/describeLine';
import useFormat from '../../hooks/useFormat';
import useLineEditor from '../../hooks/useLineEditor';
import GlyphButton from '../buttons/GlyphButton';
import LinkButton from '../buttons/LinkButton';
import AppText from '../common/AppText';
import Cluster from '../common/Cluster';
import AddLineButton from '../lines/AddLineButton';
import LineFix from '../lines/LineFix';
import LineRow from '../lines/LineRow';

const RecipeLines = ({lines, scale, baseServings, changeLines}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const editor = useLineEditor(changeLines);
  const [isReordering, setIsReordering] = useState(false);
  const setting = {servings: baseServings};

  const edit = line => editor.edit(line, setting);

  const mover = ({id, ingredientName: name}, direction, step) => (
    <GlyphButton
      icon={`arrow-${direction}`}
      label={t(`line.move.${direction}`, {name})}
      onPress={() => changeLines(current => nudge(current, id, step))}
      testID={`line-${direction}`}
    />
  );

  return (
    <View>
      {lines.length ? null : (
        <AppText tone="muted">{t('recipe.noLines')}</AppText>
      )}
      {lines.map(line => {
        const {exactCost, ...texts} = describeLine(line, {scale}, format, t);

        return (
          <View key={line.id}>
            <View style={styles.line}>
              <View style={styles.row}>
                <LineRow {...texts} onPress={() => edit(line)} />
              </View>
              {isReordering ? mover(line, 'up', -1) : null}
              {isReordering ? mover(line, 'down', 1) : null}
            </View>
            {texts.warning ? <LineFix line={line} onEdit={edit} /> : null}
          </View>
        );
      })}
      <Cluster style={styles.actions}>
        <AddLineButton
          lineCount={lines.length}
          onPress={() => editor.add(setting)}
        />
        {lines.length > 1 ? (
          <LinkButton
            icon={isReordering ? 'check' : 'swap-vertical'}
            label={t(isReordering ? 'common.done' : 'line.reorder')}
            onPress={() => setIsReordering(!isReordering)}
            testID="line-reorder"
          />
        ) : null}
      </Cluster>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1},
  actions: {justifyContent: 'space-between'},
});

export default memo(RecipeLines);
