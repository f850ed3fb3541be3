export class FakeScreenPrivacy {}
