import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import useFormat from '../../hooks/useFormat';
import AppText from '../common/AppText';
import FigureRow from '../common/FigureRow';
import RoundingRow from '../common/RoundingRow';
import Section from '../common/Section';
import AgreedPriceFields from './AgreedPriceFields';

const COSTS = ['ingredients', 'labour', 'decoration', 'overhead'];

// `children` are the warnings, which stand right below the agreed price.
const CostPanel = ({draft, children}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {base, figures, currency} = draft;

  const row = (name, isStrong, show = format.money) => (
    <FigureRow
      key={name}
      isStrong={isStrong}
      label={t(`cost.${name}`)}
      value={figures ? show(figures[name], currency) : t('common.noFigure')}
      testID={`cost-${name}`}
    />
  );

  return (
    <Section title={t('order.price')}>
      {COSTS.map(name => row(name))}
      {figures ? (
        <RoundingRow
          rows={COSTS.map(name => figures[name])}
          total={figures.subtotal}
          currency={currency}
        />
      ) : null}
      <Divider />
      {row('subtotal', true)}
      {row('suggested', true)}
      <AgreedPriceFields draft={draft} />
      {children}
      {row('paid')}
      {figures ? (
        <RoundingRow
          rows={[figures.price, figures.paid.neg()]}
          total={figures.balance}
          currency={currency}
        />
      ) : null}
      {row('balance', true, format.balance)}
      {base.order.stage === 'cancelled' ? (
        <AppText kind="detail">{t('order.cancelledBalance')}</AppText>
      ) : null}
    </Section>
  );
};

export default CostPanel;
