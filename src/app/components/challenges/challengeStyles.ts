import type { GradientName, IconName, Tone } from '../../../common/ui';
import type { Challenge } from '../../lib/challenges';
import { CATEGORY_ICONS } from '../general/categoryIcons';

export function getChallengeStyle({ category }: Challenge): {
  icon: IconName;
  tone: Tone;
  gradient: GradientName;
} {
  if (category === null) return { icon: 'lightning-bolt', tone: 'brand', gradient: 'locked' };
  return { icon: CATEGORY_ICONS[category], tone: category, gradient: category };
}
