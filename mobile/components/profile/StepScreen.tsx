import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Header, Screen, Stack, StepMarker, Text } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';

export interface StepScreenProps extends PropsWithChildren {
  /** The name of the whole task, in the header. */
  title: string;
  /** What this step asks. */
  heading?: string;
  /** Why it asks, or what to know first. */
  message: ReactNode;
  /** Draws the step marker. */
  progress?: { step: number; total: number };
  /** As the Header's. */
  onBack?: (() => void) | null;
  /** A failure that belongs to no field. It stands by the button, so no keyboard hides it. */
  problem?: string;
  /** A PIN pad, aligned to the bottom of the screen. */
  keypad?: ReactNode;
  /** The step's buttons, which ride above the keyboard. */
  footer?: ReactNode;
}

/** One step of signing up, signing in or changing how the account is reached. */
export function StepScreen({
  title,
  heading,
  message,
  progress,
  onBack,
  problem,
  keypad,
  footer,
  children,
}: StepScreenProps) {
  const styles = useStyles(createStyles);
  return (
    <Screen
      scroll
      header={<Header title={title} onBack={onBack} />}
      footer={
        footer && (
          <>
            {problem ? <Banner tone="late" message={problem} /> : null}
            {footer}
          </>
        )
      }
    >
      {progress && <StepMarker {...progress} />}
      <Stack gap="xs" style={styles.intro}>
        {heading ? (
          <Text role="heading" aria-level={2} variant="largeTitle">
            {heading}
          </Text>
        ) : null}
        <Text variant="subhead" tone="secondary">
          {message}
        </Text>
      </Stack>
      {children}
      {keypad && (
        <>
          <Stack fill />
          {keypad}
        </>
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ intro: { paddingVertical: spacing.sm } });
