import { formatNaira, type Item } from '@zagaye/contract';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/media';
import { Stack, Text } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';

interface ItemTileProps {
  item: Pick<Item, 'title' | 'priceKobo' | 'photos'>;
  /** For three to a row. */
  small?: boolean;
}

/** A photo over a title and a price, as wide as the room it is given. */
export function ItemTile({ item, small }: ItemTileProps) {
  const styles = useStyles(createStyles);
  return (
    <Stack>
      <Photo url={item.photos[0]} size="lg" icon="pricetag-outline" style={styles.photo} />
      <Text
        variant={small ? 'caption' : 'subhead'}
        tone={small ? 'secondary' : 'text'}
        numberOfLines={small ? 1 : 2}
      >
        {item.title}
      </Text>
      <Text variant={small ? 'footnote' : 'headline'} weight="semibold">
        {formatNaira(item.priceKobo)}
      </Text>
    </Stack>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    photo: { width: '100%', height: 'auto', aspectRatio: 1, marginBottom: spacing.xs },
  });
