import type { Person } from '@zagaye/contract';
import { useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Field } from '@/components/ui';
import { useMe } from '@/hooks';
import { useStyles, useTheme, type Theme } from '@/theme';
import { TurnRow, type Drag } from './TurnRow';

interface PayoutOrderProps {
  /** In payout order, the organiser among them. */
  members: Person[];
  onChange: (members: Person[]) => void;
  /** Formats the due date of a 1-based turn. */
  formatTurnDate: (turn: number) => string;
  error?: string;
}

export function PayoutOrder({ members, onChange, formatTurnDate, error }: PayoutOrderProps) {
  const styles = useStyles(createStyles);
  const me = useMe();
  const height = useTheme().sizes.key * Math.max(1, useWindowDimensions().fontScale);

  // A dropped row is held in place until the new order is drawn, or it would jump back first.
  const drag = useSharedValue<Drag | null>(null);
  const order = members.map(({ id }) => id).join();
  useLayoutEffect(() => drag.set(null), [drag, order]);

  const excludeMember = (person: Person) => members.filter(({ id }) => id !== person.id);

  function moveMember(person: Person, to: number) {
    const others = excludeMember(person);
    onChange([...others.slice(0, to), person, ...others.slice(to)]);
  }

  return (
    <Field
      label="Payout order"
      hint={
        members.length > 1
          ? 'Drag a handle, or use the arrows.'
          : 'Everyone you invite gets one turn.'
      }
      error={error}
    >
      <View style={[styles.list, { height: members.length * height }]}>
        {members.map((person, index) => (
          <TurnRow
            key={person.id}
            person={person}
            name={person.id === me.id ? 'You' : person.displayName}
            date={formatTurnDate(index + 1)}
            index={index}
            count={members.length}
            height={height}
            drag={drag}
            onMove={(to) => moveMember(person, to)}
            onRemove={person.id === me.id ? undefined : () => onChange(excludeMember(person))}
          />
        ))}
      </View>
    </Field>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    list: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.accentTint },
  });
