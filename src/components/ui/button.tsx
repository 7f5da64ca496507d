import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './icon';
import { mergeClasses } from './merge-classes';
import type { Tone } from './palette';
import { Text } from './text';

const LABEL_TONES = {
  primary: 'default',
  secondary: 'default',
  destructive: 'destructive',
  link: 'accent',
} satisfies Record<string, Tone>;

const buttonVariants = cva(
  'min-w-11 flex-row items-center justify-center gap-2 rounded-xl px-3 py-1 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        secondary: 'bg-input',
        destructive: 'bg-destructive/15',
        link: 'px-0',
      },
      size: { default: 'min-h-11', large: 'min-h-14' },
      disabled: { true: 'opacity-50' },
    },
  },
);

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof LABEL_TONES;
  size?: 'default' | 'large';
  tone?: Tone;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'default',
  tone = LABEL_TONES[variant],
  disabled,
  className,
}: ButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClasses(buttonVariants({ variant, size, disabled }), className)}
    >
      {icon && <Icon as={icon} tone={tone} />}
      <Text
        variant={size === 'large' ? 'heading' : 'strong'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
