import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/components/ui/useAction';
import { useFormatters } from '@/context/FormattersContext';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { toCalendarDate } from '@/models/calendarDate';
import type { Signature } from '@/models/signature';
import { FIXED_COLORS } from '@/styles/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';
import { SignatureImage } from './SignatureImage';

export function SignatureCard({ signature, onDelete }: { signature: Signature; onDelete(): Promise<void> }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(onDelete, 'Couldn’t delete this signature.');
  return (
    <Card>
      <View style={styles.paper}>
        <SignatureImage strokesSvg={signature.strokesSvg} />
      </View>
      <ListRow
        title={signature.name}
        subtitle={`Added ${formatDate(toCalendarDate(new Date(signature.createdAt)), 'medium')}`}
        trailing={
          <Touchable aria-label={`Delete ${signature.name}`} onPress={() => setIsConfirming(true)}>
            <IconBox icon={Trash} size={MIN_TOUCH_SIZE} foreground={colors.danger} />
          </Touchable>
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this signature?"
          message="Pages that you signed with it stay signed."
          confirmLabel="Delete signature"
          isBusy={deletion.isBusy}
          onConfirm={deletion.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    height: 140,
    marginTop: 14,
    marginHorizontal: 14,
    padding: 22,
    borderRadius: RADII.iconBox,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: FIXED_COLORS.paper,
  },
}));
