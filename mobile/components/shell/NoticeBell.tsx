import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useCountUnreadNoticesQuery } from '@/store/notices';
import { useStyles, type Theme } from '@/theme';

export function NoticeBell() {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const unread = useCountUnreadNoticesQuery().data?.count ?? 0;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unread > 0 ? `Notices, ${unread} unread` : 'Notices'}
        onPress={() => navigation.navigate('Notices')}
      />
      {unread > 0 && <View style={styles.dot} />}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    dot: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      width: spacing.md,
      height: spacing.md,
      borderRadius: radii.pill,
      borderWidth: spacing.xxs,
      borderColor: colors.page,
      backgroundColor: colors.accent,
      pointerEvents: 'none',
    },
  });
