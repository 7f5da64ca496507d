import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';
import { mergeClasses } from './merge-classes';
import { Text } from './text';

const optionVariants = cva(
  'min-h-12 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-2 rounded-xl border active:opacity-70',
  {
    variants: {
      isSelected: { true: 'border-primary/40 bg-primary/20', false: 'border-input bg-input' },
      isDimmed: { true: 'opacity-50' },
    },
  },
);

interface OptionSelectorProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  className?: string;
}

export function OptionSelector<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  className,
}: OptionSelectorProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses('flex-row gap-2', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'primary' : 'secondary';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={optionVariants({ isSelected, isDimmed: disabled && !isSelected })}
          >
            {option.icon && <Icon as={option.icon} tone={tone} size={18} />}
            <Text variant="strong" tone={tone}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
