import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorRole } from '@/lib/palettes';
import { createStyleHook, TEXT_VARIANTS } from '@/lib/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorRole;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const colorStyles = useColorStyles();
  return <Text {...props} style={[variantStyles[variant], colorStyles[color], style]} />;
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const useColorStyles = createStyleHook((palette) => {
  const entries = Object.entries(palette).map(([role, color]) => [role, { color }]);
  return Object.fromEntries(entries) as Record<ColorRole, { color: string }>;
});
