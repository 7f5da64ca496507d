import { cva, type VariantProps } from 'class-variance-authority';
import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mergeClasses } from './merge-classes';
import { toneColors, type Tone } from './palette';

/** The largest system font scale that text below this context follows. At 1, text does not scale. */
export const MaxFontScaleContext = createContext(2);

const textVariants = cva('', {
  variants: {
    variant: {
      metric: 'font-grotesk-bold text-[24px]',
      title: 'font-grotesk-semibold text-[18px] tracking-[-0.3px]',
      heading: 'font-grotesk-semibold text-[15px]',
      strong: 'font-grotesk-semibold text-[14px]',
      row: 'font-grotesk-medium text-[14px]',
      body: 'font-grotesk text-[13px] leading-[18px]',
      caption: 'font-grotesk text-[12px]',
      label: 'font-grotesk-semibold text-[11px] uppercase tracking-[1.5px]',
      badge: 'font-grotesk-semibold text-[11px]',
    },
  },
});

export interface TextProps extends NativeTextProps, VariantProps<typeof textVariants> {
  tone?: Tone;
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  isTabular,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const maxFontScale = useContext(MaxFontScaleContext);
  const isSecondaryByDefault = variant === 'body' || variant === 'caption' || variant === 'label';
  const color = toneColors[tone ?? (isSecondaryByDefault ? 'secondary' : 'default')];

  return (
    <NativeText
      allowFontScaling={maxFontScale > 1}
      maxFontSizeMultiplier={maxFontScale}
      className={mergeClasses(textVariants({ variant }), className)}
      style={[{ color }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
