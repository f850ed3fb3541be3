import { FakeSecureStorage } from './system';

/** Phones that share an instance have iCloud Keychain turned on. */
export class FakeSyncKeychain extends FakeSecureStorage {}
