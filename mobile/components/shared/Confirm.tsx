import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Stack, Text } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import { Overlay } from './Overlay';

interface Question {
  /** The question itself, such as "Leave this room?". */
  title: string;
  /** What will follow from a yes. */
  message?: string;
  /** The verb on the button that says yes. */
  confirmLabel: string;
  /** Replaces "Cancel". */
  cancelLabel?: string;
  /** Makes the yes red. */
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const [asked, setAsked] = useState<Question & { resolve: (yes: boolean) => void }>();
  const confirm = useCallback<Confirm>((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setAsked({ ...question, resolve }));
  }, []);
  // A question that another replaces counts as refused, so that nobody waits on it for ever.
  useEffect(() => () => asked?.resolve(false), [asked]);

  function answer(yes: boolean) {
    asked?.resolve(yes);
    setAsked(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Overlay label={asked.title} placement="centre" onClose={() => answer(false)}>
          <View style={styles.dialog}>
            <ScrollView contentContainerStyle={styles.content}>
              <Stack gap="sm">
                <Text role="heading" aria-level={2} variant="title">
                  {asked.title}
                </Text>
                {asked.message ? (
                  <Text variant="subhead" tone="secondary">
                    {asked.message}
                  </Text>
                ) : null}
              </Stack>
              <View style={styles.answers}>
                <Button
                  variant="secondary"
                  label={asked.cancelLabel ?? 'Cancel'}
                  onPress={() => answer(false)}
                />
                <Button
                  variant={asked.destructive ? 'danger' : 'primary'}
                  label={asked.confirmLabel}
                  onPress={() => answer(true)}
                />
              </View>
            </ScrollView>
          </View>
        </Overlay>
      )}
    </ConfirmContext>
  );
}

/** `await confirm({ title, confirmLabel })` is true only for a press on the confirming button. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it');
  return confirm;
}

const createStyles = ({ colors, spacing, radii, sizes }: Theme) =>
  StyleSheet.create({
    dialog: {
      flexShrink: 1,
      width: '88%',
      maxWidth: sizes.dialog,
      marginVertical: spacing.xxl,
      borderRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    content: { gap: spacing.xl, padding: spacing.xl },
    // The safe answer comes first for the keyboard's focus, and is drawn last.
    answers: { flexDirection: 'column-reverse', gap: spacing.sm },
  });
