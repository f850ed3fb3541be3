export class FakeAuthenticator {}
