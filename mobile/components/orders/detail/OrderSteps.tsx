import type { OrderState } from '@zagaye/contract';
import { Row, SegmentBar, Stack, Text } from '@/components/ui';

const STEPS: { state: OrderState; label: string }[] = [
  { state: 'pending', label: 'Ordered' },
  { state: 'paid', label: 'Paid' },
  { state: 'shipped', label: 'Shipped' },
  { state: 'completed', label: 'Received' },
];

/** How far an order has come. A cancelled or refunded one has left the path, and draws nothing. */
export function OrderSteps({ state }: { state: OrderState }) {
  const reached = STEPS.findIndex((step) => step.state === state);
  const current = STEPS[reached];
  if (!current) return null;
  return (
    <Stack gap="xs">
      <SegmentBar
        tone="accent"
        value={reached + 1}
        total={STEPS.length}
        label={`Step ${reached + 1} of ${STEPS.length}: ${current.label}`}
      />
      <Row gap="xs" aria-hidden>
        {STEPS.map((step) => (
          <Stack key={step.state} fill>
            <Text
              variant="micro"
              tone={step === current ? 'text' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {step.label}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}
