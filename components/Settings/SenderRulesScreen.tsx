export function SenderRulesScreen() {
  return null;
}
