import * as AlertDialog from '@rn-primitives/alert-dialog';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from './button';
import { FADE_TIMING } from './motion';
import { Text } from './text';

interface DialogProps {
  title: string;
  description: string;
  /** Also called by Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The dialog is open for as long as it is mounted. */
export function Dialog({ title, description, onDismiss, children }: DialogProps): ReactElement {
  return (
    <AlertDialog.Root open onOpenChange={() => onDismiss()} className="absolute">
      <AlertDialog.Portal>
        <AlertDialog.Overlay accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          <Animated.View
            entering={FadeIn.duration(FADE_TIMING.duration)}
            style={StyleSheet.absoluteFill}
          >
            <ScrollView
              className="bg-black/60"
              contentContainerClassName="grow items-center justify-center p-4"
              bounces={false}
              keyboardShouldPersistTaps="handled"
            >
              <AlertDialog.Content className="w-full max-w-[400px] gap-4 rounded-2xl border border-outline bg-background p-6">
                <View className="gap-2">
                  <AlertDialog.Title asChild>
                    <Text variant="heading">{title}</Text>
                  </AlertDialog.Title>
                  <AlertDialog.Description asChild>
                    <Text>{description}</Text>
                  </AlertDialog.Description>
                </View>
                {children}
              </AlertDialog.Content>
            </ScrollView>
          </Animated.View>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  confirmLabel: string;
  confirmVariant?: 'destructive' | 'primary';
  dismissLabel?: string;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  confirmVariant = 'destructive',
  dismissLabel = 'Cancel',
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog {...dialogProps}>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={dismissLabel}
          onPress={dialogProps.onDismiss}
          className="flex-1"
        />
        <Button
          variant={confirmVariant}
          label={confirmLabel}
          onPress={onConfirm}
          className="flex-1"
        />
      </View>
    </Dialog>
  );
}
