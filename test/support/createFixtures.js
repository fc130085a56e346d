export function createFixtures() {
  return {};
}
