import type { Circle } from '@zagaye/contract';

export type CirclesParams = {
  CircleDetail: { circleId: string };
  CircleEditor: { circle: Circle } | undefined;
};
