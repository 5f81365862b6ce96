import {MD2LightTheme} from 'react-native-paper';

// `primary` is for fills only: as text on white it is too faint, so use `link`.
const colors = {
  ...MD2LightTheme.colors,
  primary: '#FFB048',
  accent: '#FFB048',
  selection: '#FFD195',
  link: '#9A4F00',
  text: '#2B2D42',
  onSurface: '#2B2D42',
  muted: '#636363',
  placeholder: '#636363',
  line: '#D4D4D4',
  bar: '#ECECEC',
  notice: '#FFF4E0',
  error: '#B00020',
  errorNotice: '#FFE9EC',
  good: '#1B6B3A',
};

export const theme = {
  ...MD2LightTheme,
  colors,
  stageColors: {
    enquiry: '#ECECEC',
    confirmed: '#D6E8FF',
    baking: '#FFD195',
    decorating: '#F6D9F2',
    ready: '#CDEFD6',
    delivered: '#D5EEF0',
    cancelled: '#FFE0E3',
  },
  shareColors: {
    ingredients: '#FFB048',
    labour: '#2B2D42',
    decoration: '#C9649B',
    overhead: '#909090',
    profit: '#2E9457',
  },
};

export const TAP_SIZE = 48;
export const GUTTER = 16;

// Pinned text grows less than other text, to leave room for the page.
export const PINNED_TEXT_SCALE = 1.4;
