// A screen that was opened to choose or edit something answers through here,
// since route params must stay plain data.
const waiting = new Map();
let lastTicket = 0;

export const awaitReply = open =>
  new Promise(resolve => {
    waiting.set(++lastTicket, resolve);
    open(lastTicket);
  });

export const sendReply = (ticket, value) => {
  waiting.get(ticket)?.(value);
  waiting.delete(ticket);
};
