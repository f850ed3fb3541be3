export class FakeCalendar {}
