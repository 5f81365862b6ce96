export const STAGE_PATH = [
  'enquiry',
  'confirmed',
  'baking',
  'decorating',
  'ready',
  'delivered',
];

export const STAGES = [...STAGE_PATH, 'cancelled'];

// From baking on, and once cancelled, price changes no longer reach an order.
export const hasLivePrices = stage =>
  stage === 'enquiry' || stage === 'confirmed';

export const isFinished = stage =>
  stage === 'delivered' || stage === 'cancelled';

// The stages that each action leads to from `stage`, where it is possible.
export const movesFrom = stage => {
  if (stage === 'cancelled') return {reopen: 'enquiry'};
  const at = STAGE_PATH.indexOf(stage);
  return {
    advance: STAGE_PATH[at + 1],
    back: STAGE_PATH[at - 1],
    cancel: stage === 'delivered' ? undefined : 'cancelled',
  };
};
