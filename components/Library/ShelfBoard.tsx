import { LinearGradient } from 'expo-linear-gradient';
import { FIXED_COLORS } from '@/styles/colors';

export function ShelfBoard({ isRounded = false }: { isRounded?: boolean }) {
  return (
    <LinearGradient
      colors={[FIXED_COLORS.woodLight, FIXED_COLORS.woodDark]}
      style={{ height: isRounded ? 9 : 13, borderRadius: isRounded ? 5 : 0 }}
    />
  );
}
