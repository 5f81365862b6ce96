import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider, useTheme} from 'react-native-paper';
import {earningsOf, isBelowCost, sharesOf} from '../../domain/costing/earnings';
import useFormat from '../../hooks/useFormat';
import AppText from '../common/AppText';
import Cluster from '../common/Cluster';
import FigureRow from '../common/FigureRow';
import RoundingRow from '../common/RoundingRow';
import Section from '../common/Section';

// Where the price used goes, and what it leaves her.
const EarningsPanel = ({draft: {order, figures, currency}}) => {
  const {t} = useTranslation();
  const {shareColors} = useTheme();
  const format = useFormat();
  if (!figures) return null;

  const earnings = earningsOf(order, figures);
  const shares = sharesOf(figures);
  const money = value => format.money(value, currency);
  const row = (name, value, show, props) =>
    value && (
      <FigureRow
        label={t(`cost.${name}`)}
        value={show(value)}
        testID={`cost-${name}`}
        {...props}
      />
    );

  return (
    <Section title={t('order.earningsAt', {price: money(figures.price)})}>
      <View aria-hidden style={styles.bar}>
        {shares.map(({name, percent}) => (
          <View
            key={name}
            style={{
              flexGrow: percent.valueOf(),
              backgroundColor: shareColors[name],
            }}
          />
        ))}
      </View>
      <Cluster style={styles.legend} testID="cost-shares">
        {shares.map(({name, percent}) => (
          <Cluster key={name} style={styles.entry}>
            <View
              style={[styles.swatch, {backgroundColor: shareColors[name]}]}
            />
            <AppText kind="detail">{`${t(`cost.${name}`)} ${format.percent(percent)}`}</AppText>
          </Cluster>
        ))}
      </Cluster>
      {row('profit', figures.profit, money, {
        isStrong: true,
        tone: isBelowCost(figures, currency) ? 'error' : 'good',
      })}
      <RoundingRow
        rows={[figures.subtotal, figures.profit]}
        total={figures.price}
        currency={currency}
      />
      {row('margin', earnings.margin, format.percent)}
      {row('perHour', earnings.perHour, money)}
      <Divider />
      {row('costPerServing', earnings.costPerServing, money)}
      {row('pricePerServing', earnings.pricePerServing, money)}
    </Section>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 16,
    gap: 2,
    borderRadius: 8,
    overflow: 'hidden',
  },
  legend: {columnGap: 12, rowGap: 2},
  entry: {columnGap: 4},
  swatch: {width: 10, height: 10, borderRadius: 5},
});

export default EarningsPanel;
