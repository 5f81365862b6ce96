// The app's mark, a tiered cake, as SVG path data. The canvas is that of an
// Android adaptive icon in tenths of a dp (ImageMagick draws small curves as
// polygons), and the cake stays inside the circle that every mask keeps.
export const CANVAS = 1080;

const MIDDLE = CANVAS / 2;
const SCALLOP = 90;
const ICING_GAP = 15;

const scallops = (count, direction) =>
  `c0,40 ${direction * SCALLOP},40 ${direction * SCALLOP},0`.repeat(count);

// A cap of icing with a scalloped edge, and under it the sponge.
const tier = ({top, height, scallopCount}) => {
  const width = scallopCount * SCALLOP;
  const left = MIDDLE - width / 2;
  const edge = top + 30;
  return [
    `M${left},${edge}q0,-30 30,-30h${width - 60}q30,0 30,30`,
    `${scallops(scallopCount, -1)}z`,
    `M${left},${edge + ICING_GAP}${scallops(scallopCount, 1)}`,
    `V${top + height}H${left}z`,
  ].join('');
};

const cherry = `M${MIDDLE},275a30,30 0 0 1 0,60a30,30 0 0 1 0,-60z`;
const plate = 'M325,741h430a15,15 0 0 1 0,30h-430a15,15 0 0 1 0,-30z';

export const cakePath = [
  cherry,
  tier({top: 345, height: 108, scallopCount: 2}),
  tier({top: 465, height: 120, scallopCount: 3}),
  tier({top: 597, height: 132, scallopCount: 4}),
  plate,
].join('');
