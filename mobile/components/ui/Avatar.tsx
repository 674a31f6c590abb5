import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { avatarColors, useTheme, type Theme } from '@/theme';
import { Text } from './Text';

const INITIALS_RATIO = 0.37;
const SQUARE_CORNER_RATIO = 0.28;

interface AvatarProps {
  /** Gives the initials and the colour. */
  name: string;
  /** xs 24, sm 32, md 40, lg 48, xl 72, xxl 96. */
  size?: keyof Theme['sizes']['avatar'];
  /** People are round; groups, rooms and circles are square. */
  square?: boolean;
  /** A photo, which covers the initials once it has loaded. */
  source?: ImageSource | string | null;
}

/** A letter keeps its tone marks and under-dots; emoji and punctuation are passed over. */
function initialsOf(name: string, count: number): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? []);
  return letters.slice(0, count).join('').toUpperCase() || ([...name.trim()][0] ?? '');
}

function colorOf(name: string) {
  let hash = 0;
  for (let index = 0; index < name.length; index++)
    hash = (hash * 31 + name.charCodeAt(index)) >>> 0;
  return avatarColors[hash % avatarColors.length];
}

/** Screen readers skip it, since the name always stands beside it. */
export function Avatar({ name, size = 'md', square, source }: AvatarProps) {
  const { sizes, type } = useTheme();
  const side = sizes.avatar[size];
  const fontSize = Math.max(type.micro.fontSize, Math.round(side * INITIALS_RATIO));
  const borderRadius = side * (square ? SQUARE_CORNER_RATIO : 0.5);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: side, height: side, borderRadius, backgroundColor: colorOf(name) },
      ]}
    >
      <Text
        weight="semibold"
        tone="onFill"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.5 }}
      >
        {initialsOf(name, size === 'xs' ? 1 : 2)}
      </Text>
      {source ? (
        <Image
          source={source}
          recyclingKey={name}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
