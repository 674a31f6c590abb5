import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme, type Theme, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  /** An Ionicons name; the app uses the `-outline` forms. */
  name: IconName;
  /** xs 12, sm 16, md 20, lg 24, xl 36. */
  size?: keyof Theme['sizes']['icon'];
  /** A colour role, or `page` for an icon cut out of a solid status colour. */
  tone?: Tone | 'page';
  /** For an icon that says something no nearby text does. Without it, screen readers skip it. */
  label?: string;
}

export function Icon({ name, size = 'md', tone = 'text', label }: IconProps) {
  const { colors, sizes } = useTheme();
  return (
    <Ionicons
      name={name}
      size={sizes.icon[size]}
      color={colors[tone]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
