export type OrdersParams = {
  Order: { orderId: string };
  Takings: undefined;
};
