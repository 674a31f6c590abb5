import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, type Theme } from '@/theme';
import { Icon, type IconName } from './Icon';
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

const StageContext = createContext<{
  toast?: Toast;
  topOutlet?: string;
  dismiss: () => void;
  addOutlet: (id: string) => () => void;
} | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast>();
  const [outlets, setOutlets] = useState<string[]>([]);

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
  const addOutlet = useCallback((id: string) => {
    setOutlets((ids) => [...ids, id]);
    return () => setOutlets((ids) => ids.filter((other) => other !== id));
  }, []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].join(' '));
    const timer = setTimeout(dismiss, toast.failed || toast.onPress ? LINGERING_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  return (
    <ToasterContext value={toaster}>
      <StageContext value={{ toast, topOutlet: outlets.at(-1), dismiss, addOutlet }}>
        {children}
        {toast && outlets.length === 0 && <ToastView toast={toast} dismiss={dismiss} />}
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

/** A sheet or dialog covers the provider's own toast, so the topmost one draws it instead. */
export function ToastOutlet() {
  const id = useId();
  const stage = use(StageContext);
  const addOutlet = stage?.addOutlet;
  useEffect(() => addOutlet?.(id), [addOutlet, id]);
  if (!stage?.toast || stage.topOutlet !== id) return null;
  return <ToastView toast={stage.toast} dismiss={stage.dismiss} />;
}

function ToastView({ toast, dismiss }: { toast: Toast; dismiss: () => void }) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { title, message, icon, failed, onPress } = toast;
  const look = [styles.toast, failed && styles.failed];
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
    <View role="alert" style={[styles.stage, { top }, !onPress && styles.untouchable]}>
      {onPress ? (
        <Touchable
          style={look}
          onPress={() => {
            dismiss();
            onPress();
          }}
        >
          {content}
          <Icon name="chevron-forward" size="sm" tone="onFill" />
        </Touchable>
      ) : (
        <View style={look}>{content}</View>
      )}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii, sizes }: Theme) =>
  StyleSheet.create({
    // Under the header, so that it covers neither Back nor the screen's main button.
    stage: { position: 'absolute', left: spacing.lg, right: spacing.lg, marginTop: sizes.header },
    untouchable: { pointerEvents: 'none' },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.lg,
      backgroundColor: colors.toast,
      boxShadow: `0 ${spacing.xs}px ${spacing.lg}px ${colors.shadow}`,
    },
    failed: { backgroundColor: colors.dangerFill },
    words: { flex: 1 },
  });
