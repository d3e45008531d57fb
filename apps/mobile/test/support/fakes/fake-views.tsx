import { Fragment } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

export const fakeKeyboard = {
  KeyboardProvider: Fragment,
  KeyboardAwareScrollView: ScrollView,
  KeyboardStickyView: View,
};

export function FakeDateTimePicker({ onChange, onClose }) {
  function selectValue(value: string) {
    onClose();
    onChange(value);
  }

  return <TextInput aria-label="Picker value" onChangeText={selectValue} />;
}

export function FakeMapPreview({ latitude, longitude }) {
  return <View testID={`map ${latitude},${longitude}`} />;
}
