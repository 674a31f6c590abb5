import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconDisc, Logo, Row, Stack, Text } from '@/components/ui';

const USES = [
  { icon: 'chatbubbles-outline', text: 'Chat with family, friends and customers' },
  { icon: 'storefront-outline', text: 'Sell, buy and get paid inside the chat' },
  { icon: 'sync-outline', text: 'Save in an ajo and see who has paid' },
] as const;

// On a shorter screen, the list would push the phone field out of sight.
const ROOMY_HEIGHT = 700;

/** The mark and what Zagaye is for. `brief` leaves room for something more pressing. */
export function Welcome({ brief }: { brief: boolean }) {
  const { height, fontScale } = useWindowDimensions();
  const roomy = !brief && height / fontScale >= ROOMY_HEIGHT;
  return (
    <Stack gap="xxl" align="center" justify="center" style={styles.grow}>
      <Stack gap="sm" align="center">
        <Logo size={roomy ? 'xxl' : 'xl'} />
        <Text role="heading" variant="display">
          Zagaye
        </Text>
        <Text tone="secondary" align="center">
          Chat, trade and save together.
        </Text>
      </Stack>
      {roomy && (
        <Stack gap="md" style={styles.uses}>
          {USES.map(({ icon, text }) => (
            <Row key={icon} gap="md">
              <IconDisc icon={icon} tone="accent" size="md" />
              <Text variant="subhead" style={styles.shrink}>
                {text}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  uses: { maxWidth: '100%' },
  shrink: { flexShrink: 1 },
});
