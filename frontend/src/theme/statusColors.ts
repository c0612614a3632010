import type { StatusBackground } from '@saanjh/contracts/social/statuses';

/** The author chooses one, so they are the same in every theme. White text reaches 4.5:1 on each colour. */
export const STATUS_GRADIENTS: Record<StatusBackground, readonly [string, string]> = {
  dusk: ['#B84E43', '#5F43A0'],
  ember: ['#A85A0C', '#9E2B35'],
  forest: ['#47772F', '#12514C'],
  ocean: ['#0F787F', '#27408F'],
  berry: ['#B23A6B', '#55236E'],
  night: ['#3B4591', '#10142F'],
};

export const STATUS_PLACEHOLDER_COLOR = 'rgba(255, 255, 255, 0.8)';
