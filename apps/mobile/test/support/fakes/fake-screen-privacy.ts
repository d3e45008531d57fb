class FakeScreenPrivacy {
  isProtected = false;

  enableAppSwitcherProtection = () => {
    this.isProtected = true;
    return () => {
      this.isProtected = false;
    };
  };
}

export function createFakeScreenPrivacy() {
  return new FakeScreenPrivacy();
}
