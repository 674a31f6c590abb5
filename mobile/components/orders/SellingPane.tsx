export function SellingPane() {
  return null;
}
