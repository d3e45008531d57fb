import type { ComponentType, ReactNode } from 'react';
import type { ScrollViewInstance, ScrollViewProps } from 'react-native';

export interface KeyboardViews {
  KeyboardProvider: ComponentType<{ children: ReactNode }>;
  /** Keeps the focused input `bottomOffset` points above the keyboard. */
  KeyboardAwareScrollView: ComponentType<
    ScrollViewProps & { bottomOffset: number; ref: (scrollView: ScrollViewInstance | null) => void }
  >;
  /** Moves up with the keyboard, less `offset.opened` points. */
  KeyboardStickyView: ComponentType<{ offset: { opened: number }; children: ReactNode }>;
}
