import { StyleSheet, View } from 'react-native';
import { Chip, Field } from '@/components/ui';
import { usePagedItems } from '@/hooks';
import { useListRoomsInfiniteQuery } from '@/store/rooms';
import { useStyles, type Theme } from '@/theme';

interface RoomsFieldProps {
  label: string;
  /** The chosen rooms. */
  roomIds: string[];
  onChange: (roomIds: string[]) => void;
  error?: string;
}

/** A choice of any of her rooms. It draws nothing for someone who is in none. */
export function RoomsField({ roomIds, onChange, ...field }: RoomsFieldProps) {
  const styles = useStyles(createStyles);
  const query = useListRoomsInfiniteQuery({ scope: 'mine' });
  const { items: rooms, loadMore } = usePagedItems(query);
  if (rooms.length === 0 && !query.isError) return null;

  // Built from the list, which drops a room that she has since been removed from.
  const toggle = (toggledId: string) =>
    onChange(rooms.map(({ id }) => id).filter((id) => roomIds.includes(id) !== (id === toggledId)));

  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.choices}>
        {rooms.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={roomIds.includes(id) ? 'checkmark' : 'add'}
            selected={roomIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        {query.hasNextPage && <Chip label="More rooms" onPress={loadMore} />}
        {rooms.length === 0 && (
          <Chip icon="refresh" label="Load my rooms" onPress={query.refetch} />
        )}
      </View>
    </Field>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
