import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_LIST_ITEMS} from '../../constants/limits';
import ChipButton from '../buttons/ChipButton';
import GlyphButton from '../buttons/GlyphButton';
import LinkButton from '../buttons/LinkButton';
import Cluster from '../common/Cluster';
import Columns from '../common/Columns';
import TextField from '../forms/TextField';

// The named items that a total is made of. `list` is the form's array, `amount`
// the key of an item's number, which `amountField` draws by its path, and `total`
// the plain field that the list replaces.
const CostItems = ({form, list, amount, amountField, total}) => {
  const {t} = useTranslation();
  const items = form.values[list];
  const suggestions = t(`items.${list}.suggestions`, {returnObjects: true});

  // The first item takes over a total that was already typed, without naming it.
  const add = label => {
    const typed = form.values[total];
    form.set(list, [...items, {label: typed ? '' : label, [amount]: typed}]);
    form.set(total, '');
  };
  const remove = at =>
    form.set(
      list,
      items.filter((_, index) => index !== at),
    );

  if (!items.length) {
    return (
      <LinkButton
        icon="format-list-bulleted"
        label={t(`items.${list}.start`)}
        onPress={() => add(suggestions[0])}
        testID={`${list}-start`}
      />
    );
  }
  const unused = suggestions.filter(
    label => !items.some(item => item.label === label),
  );
  return (
    <>
      {items.map((item, at) => (
        <View key={at} style={styles.item}>
          <View style={styles.fields}>
            <Columns>
              <TextField
                {...form.field(`${list}.${at}.label`)}
                label={t(`items.${list}.label`)}
              />
              {amountField(`${list}.${at}.${amount}`)}
            </Columns>
          </View>
          <GlyphButton
            icon="close"
            label={t('items.remove', {name: item.label})}
            onPress={() => remove(at)}
            testID={`${list}-remove`}
          />
        </View>
      ))}
      {items.length < MAX_LIST_ITEMS ? (
        <Cluster>
          {[...unused, ''].map(label => (
            <ChipButton
              key={label}
              label={t('items.add', {name: label || t('items.other')})}
              onPress={() => add(label)}
              testID={`${list}-add`}
            />
          ))}
        </Cluster>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  item: {flexDirection: 'row', marginRight: -12},
  fields: {flex: 1},
});

export default CostItems;
