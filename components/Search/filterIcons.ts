import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Building from 'lucide-react-native/icons/building';
import Calendar from 'lucide-react-native/icons/calendar';
import FileText from 'lucide-react-native/icons/file-text';
import Palette from 'lucide-react-native/icons/palette';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Filter } from '@/core/search/searchQuery';

export const FILTER_ICONS: Record<Filter['kind'], LucideIcon> = {
  type: FileText,
  sender: Building,
  colour: Palette,
  period: Calendar,
  deadline: AlarmClock,
  amount: Wallet,
};
