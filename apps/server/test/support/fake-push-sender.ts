export class FakePushSender {}
