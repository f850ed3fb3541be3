export function advanceClock({ clock }, durationMs) {
  clock.setNow(new Date(clock.getNow().getTime() + durationMs));
}

export function returnFromBackground(services, durationMs) {
  services.appLifecycle.setState('background');
  advanceClock(services, durationMs);
  services.appLifecycle.setState('active');
}
