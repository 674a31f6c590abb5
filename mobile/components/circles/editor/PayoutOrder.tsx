import { CIRCLE_LIMITS, type Person } from '@zagaye/contract';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { PeoplePicker, togglePerson } from '@/components/people';
import { Sheet } from '@/components/shared';
import { Button, Field, useToast } from '@/components/ui';
import { useMe } from '@/hooks';
import { useStyles, useTheme, type Theme } from '@/theme';
import { counted } from '@/utils/words';
import { TurnRow, type Drag } from './TurnRow';

interface PayoutOrderProps {
  /** In payout order, the organiser among them. */
  members: Person[];
  onChange: (members: Person[]) => void;
  /** The words for the day on which a turn comes. */
  dateOf: (turn: number) => string;
  error?: string;
}

export function PayoutOrder({ members, onChange, dateOf, error }: PayoutOrderProps) {
  const styles = useStyles(createStyles);
  const me = useMe();
  const toast = useToast();
  const [picking, setPicking] = useState(false);
  const height = useTheme().sizes.key * Math.max(1, useWindowDimensions().fontScale);

  // A dropped row is held in place until the new order is drawn, or it would jump back first.
  const drag = useSharedValue<Drag | null>(null);
  const order = members.map(({ id }) => id).join();
  useLayoutEffect(() => drag.set(null), [drag, order]);

  const without = (person: Person) => members.filter(({ id }) => id !== person.id);

  function move(person: Person, to: number) {
    const others = without(person);
    onChange([...others.slice(0, to), person, ...others.slice(to)]);
  }

  function toggle(person: Person) {
    const toggled = togglePerson(members, person);
    if (toggled.length <= CIRCLE_LIMITS.maxMembers) onChange(toggled);
    else toast.error(`A circle can have ${CIRCLE_LIMITS.maxMembers} members at most`);
  }

  return (
    <>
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
              date={dateOf(index + 1)}
              index={index}
              count={members.length}
              height={height}
              drag={drag}
              onMove={(to) => move(person, to)}
              onRemove={person.id === me.id ? undefined : () => onChange(without(person))}
            />
          ))}
        </View>
      </Field>
      <Button
        variant="tinted"
        icon="person-add-outline"
        label="Add members"
        onPress={() => setPicking(true)}
      />
      <Sheet
        visible={picking}
        scroll={false}
        title="Add members"
        subtitle={`${counted(members.length, 'member')}, counting you`}
        onClose={() => setPicking(false)}
        footer={<Button label="Done" onPress={() => setPicking(false)} />}
      >
        <PeoplePicker selected={without(me)} excludeIds={[me.id]} onPick={toggle} />
      </Sheet>
    </>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    list: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.accentTint },
  });
