import type { ReactNode } from 'react';
import { Avatar, Row, Stack, Text } from '@/components/ui';

interface CircleTitleProps {
  name: string;
  subtitle: string;
  /** Stands after the name. */
  pill?: ReactNode;
}

export function CircleTitle({ name, subtitle, pill }: CircleTitleProps) {
  return (
    <Row gap="md">
      <Avatar square name={name} />
      <Stack fill gap="xxs">
        <Row>
          <Stack fill>
            <Text variant="headline" numberOfLines={2}>
              {name}
            </Text>
          </Stack>
          {pill}
        </Row>
        <Text variant="footnote" tone="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}
