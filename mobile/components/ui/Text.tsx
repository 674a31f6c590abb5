import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type FontWeight, type TextVariant, type Tone } from '@/theme';

interface TextProps extends NativeTextProps {
  /** A step of the type scale: `body`, or that of the enclosing Text, when left out. */
  variant?: TextVariant;
  /** A colour role: `text`, or that of the enclosing Text, when left out. */
  tone?: Tone;
  /** Replaces the variant's own weight. */
  weight?: FontWeight;
  /** Where the lines sit. */
  align?: 'left' | 'center' | 'right';
}

export const MAX_FONT_SCALE = 2;

const InsideText = createContext(false);

export function Text({ variant, tone, weight, align, style, ...rest }: TextProps) {
  const { type, colors, fonts } = useTheme();
  const nested = use(InsideText);
  return (
    <InsideText value>
      <NativeText
        aria-level={rest.role === 'heading' ? 1 : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          (variant || !nested) && type[variant ?? 'body'],
          (tone || !nested) && { color: colors[tone ?? 'text'] },
          weight && { fontFamily: fonts[weight] },
          align && { textAlign: align },
          style,
        ]}
        {...rest}
      />
    </InsideText>
  );
}
