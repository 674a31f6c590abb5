export type CirclesParams = {
  CircleDetail: { circleId: string };
};
