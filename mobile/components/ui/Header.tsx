import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listenForBackButton } from '@/services/device';
import { useStyles, type Theme } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderProps {
  /** The screen's heading. Leave it out where the content carries its own. */
  title?: string;
  /** A line under the title. */
  subtitle?: string;
  /** A `tab` has a large title and no way back; a `pushed` screen has a Back button. */
  variant?: 'tab' | 'pushed';
  /** Stands before the title: the profile button on a tab, an Avatar on a pushed screen. */
  avatar?: ReactNode;
  /** IconButtons or a Chip, at the far end. */
  actions?: ReactNode;
  /** Replaces going back one screen, also for Android's back button. Null hides the Back button. */
  onBack?: (() => void) | null;
  /** Makes the avatar and title one button, which opens the subject's details. */
  onTitlePress?: () => void;
  /** Draws a hairline underneath, for content that scrolls up against it. */
  divided?: boolean;
}

export function Header({
  title,
  subtitle,
  variant = 'pushed',
  avatar,
  actions,
  onBack,
  onTitlePress,
  divided,
}: HeaderProps) {
  const styles = useStyles(createStyles);
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!onBack) return;
    return listenForBackButton(() => {
      if (!navigation?.isFocused()) return false;
      onBack();
      return true;
    });
  }, [navigation, onBack]);

  const hasBack = variant === 'pushed' && onBack !== null;
  const subject = (
    <>
      {avatar}
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant={variant === 'tab' ? 'title' : 'headline'} numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View
      style={[
        styles.header,
        !hasBack && (avatar ? styles.avatarFirst : styles.titleFirst),
        divided && styles.divided,
      ]}
    >
      {hasBack && (
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={onBack ?? (() => navigation?.goBack())}
        />
      )}
      {onTitlePress ? (
        <Touchable onPress={() => onTitlePress()} style={styles.subject}>
          {subject}
        </Touchable>
      ) : (
        <View style={styles.subject}>{subject}</View>
      )}
      {actions}
    </View>
  );
}

const createStyles = ({ colors, spacing, sizes }: Theme) =>
  StyleSheet.create({
    header: {
      minHeight: sizes.header,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.xs,
      paddingRight: spacing.sm,
    },
    // The profile button is wider than its avatar, and it is the avatar that meets the margin.
    avatarFirst: { paddingLeft: spacing.lg - (sizes.touch - sizes.avatar.sm) / 2 },
    titleFirst: { paddingLeft: spacing.lg },
    divided: { borderBottomWidth: sizes.border, borderBottomColor: colors.line },
    subject: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginRight: spacing.sm,
    },
    titles: { flex: 1 },
  });
