import {amountOf} from '../costing/lineCost';
import {priceOrder, scaleOf, servingsOf} from '../costing/orderPrice';
import {payable} from '../numbers/money';
import {linesOfPart} from '../orders/snapshots';

// The production sheet as plain text, for the screen and the PDF alike. It goes
// to helpers too, so it holds no costs and no margin.
export const describeSheet = (
  {order, lines, payments},
  customer,
  format,
  t,
) => {
  const {price, paid, balance} = priceOrder(order, lines, payments);
  const fact = (name, value) => ({label: t(`sheet.${name}`), value});
  return {
    kind: t('title.sheet'),
    title: order.title,
    facts: [
      fact('customer', customer.name),
      fact('due', format.dueAt(order.dueAt)),
      fact('servings', format.number(order.servings)),
      fact('stage', t(`stage.${order.stage}`)),
      fact(
        'price',
        format.money(payable(price, order.currency), order.currency),
      ),
      fact('paid', format.money(paid, order.currency)),
      fact(
        'balance',
        order.stage === 'cancelled'
          ? t('standing.settled')
          : format.balance(balance, order.currency),
      ),
    ],
    parts: order.parts.map((part, at) => ({
      name: part.name,
      servings: format.servings(servingsOf(part, order.servings)),
      lines: linesOfPart(lines, at).map(line => ({
        label: line.ingredientName,
        value: format.measure(
          amountOf(line).mul(scaleOf(part, order.servings)),
          line.unit,
        ),
      })),
    })),
    notes: order.notes.trim() ? fact('notes', order.notes) : null,
  };
};
