// What a fraction key makes of the typed text: the whole number stays, and the
// sign replaces whatever fraction or decimals followed it. "2" gives "2½".
export const withFractionSign = (text, sign) =>
  text
    .trim()
    .replace(/([¼-¾⅐-⅞]|[ -]*\d+ ?\/ ?\d*|[.,٫]\d*)$/, '')
    .replace(/^0+$/, '')
    .trim() + sign;
