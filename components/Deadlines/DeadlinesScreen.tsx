export function DeadlinesScreen() {
  return null;
}
