import {failAs} from './serviceError';

let printFrame;

// The frame stays until the next sheet: not every browser waits in print().
const loadInFrame = html =>
  new Promise(resolve => {
    printFrame?.remove();
    const frame = document.createElement('iframe');
    frame.setAttribute('aria-hidden', 'true');
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.tabIndex = -1;
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    frame.srcdoc = html;
    frame.addEventListener('load', () => resolve(frame.contentWindow));
    document.body.append(frame);
    printFrame = frame;
  });

export const sharePdf = ({html}) =>
  loadInFrame(html)
    .then(page => page.print())
    .catch(failAs('renderFailed'));

// A browser does not tell whether its print dialog saved anything.
export const savePdf = async sheet => {
  await sharePdf(sheet);
  return 'dismissed';
};
