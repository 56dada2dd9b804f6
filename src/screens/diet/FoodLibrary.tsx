export function FoodLibrary() {
  return null;
}
