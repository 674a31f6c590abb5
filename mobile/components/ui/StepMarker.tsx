import { SegmentBar } from './SegmentBar';

interface StepMarkerProps {
  /** The step on screen, from 1. */
  step: number;
  /** How many steps the flow has. */
  total: number;
}

export function StepMarker({ step, total }: StepMarkerProps) {
  return <SegmentBar value={step} total={total} tone="accent" label={`Step ${step} of ${total}`} />;
}
