import type { DocumentCategory } from '@portal/contract/documents';
import { Image } from 'expo-image';
import Bone from 'lucide-react-native/icons/bone';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/app-text';
import { Icon, type IconComponent } from '../../ui/icon';
import { RADIUS, SPACING, useColors } from '../../ui/theme';

const ICON_BY_CATEGORY: Record<DocumentCategory, IconComponent> = {
  lab: FlaskConical,
  radiology: Bone,
  prescription: Pill,
  exam: Stethoscope,
  other: FileText,
};

interface DocumentThumbnailProps {
  category: DocumentCategory;
  /** Without it, the icon of `category` is shown. */
  imageUri?: string;
  pageCount?: number | null;
}

/** Decorative: the text of the row names the category and the page count. */
export function DocumentThumbnail({
  category,
  imageUri,
  pageCount,
}: DocumentThumbnailProps): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden>
      <View
        style={[styles.page, { backgroundColor: colors.background, borderColor: colors.divider }]}
      >
        {imageUri ? (
          <Image
            testID="thumbnail"
            source={{ uri: imageUri }}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon icon={ICON_BY_CATEGORY[category]} />
        )}
      </View>
      {pageCount ? (
        <View style={[styles.pageCount, { backgroundColor: colors.text }]}>
          <AppText variant="captionStrong" color="surface" maxFontSizeMultiplier={1} isCentered>
            {pageCount}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: 52,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  pageCount: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
