import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '@/theme';
import { Spinner } from '../Spinner';
import { Text } from '../Text';

interface LoadingStateProps {
  /** Says what is being waited for, under the spinner. */
  message?: string;
}

export function LoadingState({ message }: LoadingStateProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.state}>
      <Spinner large label="Loading" />
      {message ? (
        <Text variant="subhead" tone="secondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    state: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  });
