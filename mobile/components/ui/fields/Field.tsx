import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { useErrorAnnouncement } from './useErrorAnnouncement';

export interface FieldProps {
  /** Stands above the control, and is its name for a screen reader. */
  label: string;
  /** Help under the control, shown while there is no error. */
  hint?: string;
  /** What is wrong with the value, shown under the control. */
  error?: string;
}

/** The label, hint and error around a control. The control carries the label as its own name. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  const styles = useStyles(createStyles);
  useErrorAnnouncement(error);
  return (
    <Stack gap="xs">
      <Text aria-hidden variant="footnote" weight="medium" tone="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle" size="sm" tone="late" />
          <Text
            role="alert"
            aria-live="assertive"
            variant="footnote"
            tone="late"
            style={styles.error}
          >
            {error}
          </Text>
        </Row>
      ) : hint ? (
        <Text variant="footnote" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The filled box that every kind of input sits in. */
export function useFieldBox({ focused, error }: { focused?: boolean; error?: string }) {
  const styles = useStyles(createStyles);
  return [styles.box, focused && styles.focused, Boolean(error) && styles.invalid];
}

/** A bare input inside such a box, whose border shows the focus in place of the browser's ring. */
export const bareInput = ({ colors, type }: Theme) =>
  ({
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  }) as const;

const createStyles = ({ colors, spacing, radii, sizes }: Theme) =>
  StyleSheet.create({
    error: { flex: 1 },
    box: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.md,
      borderWidth: sizes.focusRing,
      borderColor: 'transparent',
      backgroundColor: colors.field,
    },
    focused: { borderColor: colors.accent, backgroundColor: colors.card },
    invalid: { borderColor: colors.late },
  });
