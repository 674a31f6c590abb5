import type { Person } from '@zagaye/contract';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui';
import { useBlocking } from '@/hooks/chats/useBlocking';
import { useStyles, type Theme } from '@/theme';

interface ClosedNoticeProps {
  peer: Person;
  /** Otherwise the peer's account has been deleted. */
  blocked: boolean;
}

/** Takes the composer's place in a direct chat where nothing can be sent. */
export function ClosedNotice({ peer, blocked }: ClosedNoticeProps) {
  const styles = useStyles(createStyles);
  const { unblock } = useBlocking();
  return (
    <View style={styles.notice}>
      {blocked ? (
        <Banner
          tone="neutral"
          icon="ban-outline"
          message={`You blocked ${peer.displayName}.`}
          action={{ label: 'Unblock', onPress: () => unblock(peer) }}
        />
      ) : (
        <Banner tone="neutral" message="This account has been deleted." />
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) => StyleSheet.create({ notice: { padding: spacing.md } });
