import * as Switch from '@rn-primitives/switch';
import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_CLASSES } from './card';
import { RowContent, type RowContentProps } from './list-row';
import { mergeClasses } from './merge-classes';

const trackVariants = cva('h-7 w-12 justify-center rounded-full px-[3px]', {
  variants: { isOn: { true: 'items-end bg-primary', false: 'items-start bg-foreground/20' } },
});

interface SwitchRowProps extends Omit<RowContentProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  disabled,
  ...contentProps
}: SwitchRowProps): ReactElement {
  return (
    <Switch.Root
      aria-label={contentProps.title}
      accessibilityHint={contentProps.detail}
      checked={isOn}
      onCheckedChange={onChange}
      disabled={disabled}
      className={mergeClasses(CARD_CLASSES, 'active:bg-input')}
    >
      <RowContent {...contentProps}>
        <View className={trackVariants({ isOn })}>
          <Switch.Thumb className="size-[22px] rounded-full bg-foreground" />
        </View>
      </RowContent>
    </Switch.Root>
  );
}
