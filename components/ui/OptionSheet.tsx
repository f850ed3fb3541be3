import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTheme } from '@/context/ThemeContext';
import { BottomSheet } from './BottomSheet';
import { DividedList } from './Card';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

export interface Option<Value> extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  value: Value;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: Value;
  onSelect(value: Value): void;
  onClose(): void;
  children?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>) {
  const { colors } = useTheme();
  return (
    <BottomSheet title={title} onClose={onClose}>
      <DividedList>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <Touchable
            key={String(optionValue)}
            role="radio"
            aria-checked={optionValue === value}
            onPress={() => onSelect(optionValue)}
          >
            <ListRow
              {...rowProps}
              isFlush
              trailing={optionValue === value && <Check size={20} color={colors.accent} />}
            />
          </Touchable>
        ))}
      </DividedList>
      {children}
    </BottomSheet>
  );
}
