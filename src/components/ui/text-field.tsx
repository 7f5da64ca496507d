import { useContext, useRef, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FieldFocusContext } from './form-scroll-view';
import { mergeClasses } from './merge-classes';
import { colors } from './palette';
import { StatusMessage } from './status-message';
import { MaxFontScaleContext, Text } from './text';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, className, ...props }: TextFieldProps): ReactElement {
  const maxFontScale = useContext(MaxFontScaleContext);
  const onFieldFocus = useContext(FieldFocusContext);
  const fieldRef = useRef<View>(null);

  return (
    <View ref={fieldRef} className="gap-1.5">
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScale}
        onFocus={() => onFieldFocus(fieldRef.current)}
        onBlur={() => onFieldFocus(null)}
        selectionColor={colors.primary.light}
        className={mergeClasses(
          'min-h-12 rounded-xl border bg-input px-3 font-grotesk text-[16px] text-foreground',
          error ? 'border-destructive' : 'border-outline',
          className,
        )}
        {...props}
      />
      {!!error && <StatusMessage tone="destructive" message={error} />}
    </View>
  );
}
