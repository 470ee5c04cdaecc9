import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { palette, typeScale } from '@/shared/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  /** Ink by default, and muted for a caption. */
  color?: string;
  centred?: boolean;
}

export function Text({ variant = 'body', color, centred, style, ...rest }: Props): ReactElement {
  const ink = color ?? (variant === 'caption' ? palette.muted : palette.ink);
  return (
    <NativeText
      role={variant === 'title' ? 'heading' : undefined}
      // Any larger, a title's long words would not fit a narrow phone.
      maxFontSizeMultiplier={variant === 'title' ? 1.3 : undefined}
      style={[typeScale[variant], { color: ink }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
