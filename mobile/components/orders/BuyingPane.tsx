export function BuyingPane() {
  return null;
}
