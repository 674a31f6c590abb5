import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/ui';
import { useOnline, useThumbnailSource } from '@/hooks';
import { useStyles, useTheme, type Theme } from '@/theme';

interface PhotoProps {
  /** An uploaded photo. Without one, and until it has loaded, an icon stands in. */
  url: string | null | undefined;
  /** The side of the square: sm 44, md 64, lg 96, or a number of points. */
  size: keyof Theme['sizes']['thumbnail'] | number;
  /** What a screen reader says. Leave it out where the text beside the photo says it. */
  label?: string;
  /** A file on this device, shown in place of `url`. */
  localUri?: string | null;
  /** What stands in for a missing photo. */
  icon?: IconName;
  /** Laid over the square, to change its shape. */
  style?: StyleProp<ViewStyle>;
}

/** A thumbnail. */
export function Photo({ url, size, label, localUri, icon = 'image-outline', style }: PhotoProps) {
  const { thumbnail } = useTheme().sizes;
  const styles = useStyles(createStyles);
  const online = useOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const side = typeof size === 'number' ? size : thumbnail[size];
  const uploaded = useThumbnailSource(url, side);
  const source = localUri ?? uploaded;
  return (
    <View style={[styles.frame, { width: side, height: side }, style]}>
      <Icon name={icon} size={side < thumbnail.lg ? 'md' : 'xl'} tone="accent" />
      {source ? (
        <Image
          // A photo that failed is loaded again when the network comes back.
          key={String(hasFailed && online)}
          source={source}
          recyclingKey={localUri ?? url}
          accessibilityLabel={label ?? ''}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.sm,
      backgroundColor: colors.accentTint,
    },
  });
