export class FakeHttpClient {}
