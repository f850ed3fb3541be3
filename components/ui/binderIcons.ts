import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Baby from 'lucide-react-native/icons/baby';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Folder from 'lucide-react-native/icons/folder';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Receipt from 'lucide-react-native/icons/receipt';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { BinderIconName } from '@/models/binder';

export const BINDER_ICONS: Record<BinderIconName, LucideIcon> = {
  folder: Folder,
  zap: Zap,
  shield: Shield,
  house: House,
  'heart-pulse': HeartPulse,
  car: Car,
  wrench: Wrench,
  receipt: Receipt,
  landmark: Landmark,
  'graduation-cap': GraduationCap,
  briefcase: Briefcase,
  'file-pen-line': FilePenLine,
  award: Award,
  smartphone: Smartphone,
  plane: Plane,
  'paw-print': PawPrint,
  baby: Baby,
  wallet: Wallet,
};

export const BINDER_ICON_LABELS: Record<BinderIconName, string> = {
  folder: 'Folder',
  zap: 'Energy',
  shield: 'Shield',
  house: 'House',
  'heart-pulse': 'Health',
  car: 'Car',
  wrench: 'Tools',
  receipt: 'Receipt',
  landmark: 'Bank',
  'graduation-cap': 'School',
  briefcase: 'Work',
  'file-pen-line': 'Contract',
  award: 'Award',
  smartphone: 'Phone',
  plane: 'Travel',
  'paw-print': 'Pet',
  baby: 'Baby',
  wallet: 'Wallet',
};
