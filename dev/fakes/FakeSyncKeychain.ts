export class FakeSyncKeychain {}
