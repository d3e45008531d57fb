import { View } from 'react-native';

/** A test reads the `uri` prop of a view, and fires `error` on it for an unreadable file. */
export function createFakeDocumentViews() {
  return {
    PdfView: (props) => <View testID="pdf-view" {...props} />,
    ImageView: (props) => <View testID="image-view" {...props} />,
  };
}
