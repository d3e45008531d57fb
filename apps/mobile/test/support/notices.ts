import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

/** Jest has no layout. From now on a scroll view is 640 points high, and a notice is at `noticeTop`. */
export function setNoticePosition(noticeTop: number) {
  AccessibilityInfo.announceForAccessibility.mockClear();
  ScrollView.prototype.scrollTo.mockClear();

  // The preset gives every native view this same mock.
  ScrollView.prototype.measureInWindow.mockImplementation(function (onMeasured) {
    if (this instanceof ScrollView) onMeasured(0, 0, 360, 640);
    else onMeasured(0, noticeTop, 360, 80);
  });
}

/** Waits until a matching text has been announced and the screen has scrolled. Returns the offset. */
export async function waitForRevealedNotice(textPattern: RegExp) {
  await waitFor(() => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(textPattern),
    );
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalled();
  });
  return ScrollView.prototype.scrollTo.mock.lastCall[0].y;
}
