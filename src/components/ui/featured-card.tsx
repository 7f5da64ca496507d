import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { mergeClasses } from './merge-classes';
import { colors } from './palette';

export function FeaturedCard({ className, children, ...props }: ViewProps): ReactElement {
  return (
    <View className={mergeClasses('overflow-hidden rounded-xl p-4', className)} {...props}>
      <LinearGradient
        colors={[colors.primary.darkest, colors.primary.dark]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
