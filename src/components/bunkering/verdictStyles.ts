import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Scale from 'lucide-react-native/icons/scale';
import type { Tone } from '@/theme/tokens';
import type { Verdict } from '@/utils/bunkering/bunkerVerdict';

export const VERDICT_STYLES: Record<Verdict, { tone: Tone; icon: LucideIcon }> = {
  short: { tone: 'danger', icon: Scale },
  withinTolerance: { tone: 'success', icon: CircleCheck },
  over: { tone: 'accent', icon: CirclePlus },
  cancelled: { tone: 'muted', icon: Ban },
};
