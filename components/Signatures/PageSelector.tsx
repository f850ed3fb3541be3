import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import type { Page } from '@/models/page';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';

interface PageSelectorProps {
  pages: Page[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function PageSelector({ pages, selectedIndex, onSelect }: PageSelectorProps) {
  const { colors } = useTheme();
  const [isListOpen, setIsListOpen] = useState(false);

  function renderStepButton(label: string, Icon: typeof ChevronLeft, index: number) {
    const isDisabled = pages[index] === undefined;
    return (
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onSelect(index)}
        style={styles.button}
      >
        <Icon size={22} color={isDisabled ? colors.border : colors.accent} />
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {renderStepButton('Previous page', ChevronLeft, selectedIndex - 1)}
      <Chip label={`Page ${selectedIndex + 1} of ${pages.length}`} onPress={() => setIsListOpen(true)} />
      {renderStepButton('Next page', ChevronRight, selectedIndex + 1)}
      {isListOpen && (
        <OptionSheet
          title="Page to sign"
          options={pages.map(({ signedFromPageId }, index) => ({
            value: index,
            title: `Page ${index + 1}`,
            subtitle: signedFromPageId === null ? undefined : 'Signed',
          }))}
          value={selectedIndex}
          onSelect={(index) => {
            setIsListOpen(false);
            onSelect(index);
          }}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -6,
    marginBottom: -2,
  },
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
