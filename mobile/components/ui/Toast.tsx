import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, type Theme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useAnyLayerOpen } from './layers';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BRIEF_MS = 3500;
const LINGERING_MS = 6000;

interface ToastOptions {
  /** A bold line above the message. */
  title?: string;
  icon?: IconName;
  /** Makes the toast a button, which leads to what it is about. */
  onPress?: () => void;
}

interface Toast extends ToastOptions {
  message: string;
  failed?: boolean;
}

type ShowToast = (message: string, options?: ToastOptions) => void;

const ToasterContext = createContext<Record<'show' | 'success' | 'error', ShowToast> | null>(null);

const StageContext = createContext<{ toast: Toast; dismiss: () => void } | undefined>(undefined);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast>();
  const covered = useAnyLayerOpen();

  const toaster = useMemo(() => {
    const showWith =
      (preset: Partial<Toast>): ShowToast =>
      (message, options) =>
        setToast({ ...preset, ...options, message });
    return {
      show: showWith({}),
      success: showWith({ icon: 'checkmark-circle' }),
      error: showWith({ icon: 'alert-circle', failed: true }),
    };
  }, []);
  const dismiss = useCallback(() => setToast(undefined), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].join(' '));
    const timer = setTimeout(dismiss, toast.failed || toast.onPress ? LINGERING_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  return (
    <ToasterContext value={toaster}>
      <StageContext value={toast && { toast, dismiss }}>
        {children}
        {!covered && <ToastOutlet />}
      </StageContext>
    </ToasterContext>
  );
}

/** `show`, `success` and `error` each replace the toast on screen. */
export function useToast() {
  const toaster = use(ToasterContext);
  if (!toaster) throw new Error('useToast needs a ToastProvider above it');
  return toaster;
}

/** Draws the toast. A sheet or dialog covers the provider's outlet, so the topmost has its own. */
export function ToastOutlet() {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const stage = use(StageContext);
  if (!stage) return null;

  const { title, message, icon, failed, onPress } = stage.toast;
  const content = (
    <>
      {icon && <Icon name={icon} tone="onFill" />}
      <View style={styles.words}>
        {title ? (
          <Text variant="subhead" weight="semibold" tone="onFill" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        <Text variant="subhead" tone="onFill" numberOfLines={onPress && 2}>
          {message}
        </Text>
      </View>
    </>
  );
  return (
    <View
      role="alert"
      style={[styles.toast, { top }, failed && styles.failed, !onPress && styles.untouchable]}
    >
      {onPress ? (
        <>
          <Touchable
            style={styles.content}
            onPress={() => {
              stage.dismiss();
              onPress();
            }}
          >
            {content}
          </Touchable>
          <IconButton icon="close" tone="onFill" label="Dismiss" onPress={stage.dismiss} />
        </>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii, sizes }: Theme) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      // Under the header, so that it covers neither Back nor the screen's main button.
      marginTop: sizes.header,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.lg,
      backgroundColor: colors.toast,
      boxShadow: `0 ${spacing.xs}px ${spacing.lg}px ${colors.shadow}`,
    },
    failed: { backgroundColor: colors.dangerFill },
    untouchable: { pointerEvents: 'none' },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    words: { flex: 1 },
  });
