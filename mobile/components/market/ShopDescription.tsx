import { useState } from 'react';
import { Stack, Text, TextLink } from '@/components/ui';

const COLLAPSED_LINE_COUNT = 3;
/** More than COLLAPSED_LINE_COUNT lines hold on the widest phone. */
const COLLAPSE_FROM_LENGTH = 200;

/** Collapses a long `description`, which would otherwise push the shop's items off the screen. */
export function ShopDescription({ description }: { description: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    description.length >= COLLAPSE_FROM_LENGTH ||
    description.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;
  return (
    <Stack>
      <Text variant="subhead" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {description}
      </Text>
      {isCollapsed && <TextLink label="Read more" onPress={() => setIsExpanded(true)} />}
    </Stack>
  );
}
