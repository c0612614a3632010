import type { Mood } from '@saanjh/contracts/journal/entries';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';

export const MOOD_ICONS: Record<Mood, LucideIcon> = {
  1: CloudLightning,
  2: CloudRain,
  3: Cloud,
  4: CloudSun,
  5: Sun,
};
