class FakeScreenPrivacy {
  isProtected = false;

  enableAppSwitcherProtection = async () => {
    this.isProtected = true;
  };

  disableAppSwitcherProtection = async () => {
    this.isProtected = false;
  };
}

export function createFakeScreenPrivacy() {
  return new FakeScreenPrivacy();
}
