import { AUTO_RELEASE_DAYS, GRACE_DAYS } from '@zagaye/contract';
import { Banner, Card, Icon, Row, SectionLabel, Stack, Text, type IconName } from '@/components/ui';

const RULES: [IconName, string][] = [
  [
    'business-outline',
    'The bank holds each pot, never the organiser. It goes to the collector when everyone has paid. There are no fees.',
  ],
  [
    'time-outline',
    `You pay every round, your own too. You are late ${GRACE_DAYS} days after the due date, and every member sees it.`,
  ],
  [
    'lock-open-outline',
    `Once those missing are late, the organiser can release the pot early. After ${AUTO_RELEASE_DAYS} more days it is released anyway. Late money still goes to that round's collector.`,
  ],
  [
    'lock-closed-outline',
    "Once it starts, nobody can leave, and the amount and order can't change. The organiser can cancel, with refunds, until the first payout.",
  ],
];

/** The terms that all circles share, in plain words. */
export function CircleRules() {
  return (
    <>
      <SectionLabel label="How it works" />
      <Card>
        <Stack gap="md">
          {RULES.map(([icon, words]) => (
            <Row key={icon} gap="md" align="flex-start">
              <Icon name={icon} tone="accent" />
              <Stack fill>
                <Text variant="subhead">{words}</Text>
              </Stack>
            </Row>
          ))}
        </Stack>
      </Card>
    </>
  );
}

export function TrustWarning() {
  return (
    <Banner
      tone="due"
      icon="people-outline"
      title="Join only people you trust"
      message="Nobody guarantees a member who stops paying: not Zagaye, not the bank and not the organiser."
    />
  );
}
