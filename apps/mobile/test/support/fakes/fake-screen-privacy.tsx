import { View } from 'react-native';

class FakeScreenPrivacy {
  isProtected = false;

  WindowOverlay = ({ children }) => <View testID="window-overlay">{children}</View>;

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
