import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './icon';
import { mergeClasses } from './merge-classes';
import type { Tone } from './palette';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Tone;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClasses(
        'size-11 items-center justify-center rounded-lg active:bg-input',
        className,
      )}
    >
      <Icon as={icon} tone={tone} size={22} />
    </Pressable>
  );
}
