import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { IconDisc, Stack, Text } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';

interface OutcomeProps extends Pick<ComponentProps<typeof IconDisc>, 'icon' | 'tone'> {
  heading: string;
  message: string;
}

/** The top of a screen that tells how something stands, above the cards with its details. */
export function Outcome({ heading, message, ...disc }: OutcomeProps) {
  const styles = useStyles(createStyles);
  return (
    <Stack align="center" gap="sm" aria-live="polite" style={styles.outcome}>
      <IconDisc {...disc} size="xl" />
      <Text role="heading" aria-level={2} variant="title" align="center">
        {heading}
      </Text>
      <Text variant="subhead" tone="secondary" align="center">
        {message}
      </Text>
    </Stack>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ outcome: { padding: spacing.md } });
