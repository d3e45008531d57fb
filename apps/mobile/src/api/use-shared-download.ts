import { normalizeSearchText } from '@portal/contract/search-text';
import { useEffect, useRef } from 'react';
import { useDependencies } from '../ports/portal-dependencies';
import { useAsyncAction, type AsyncAction } from '../react/use-async-action';
import { useSelectedProfile } from '../session/profile-context';
import { useSession } from '../session/session-context';

const MAX_NAME_PREFIX_LENGTH = 60;

interface SharedFile {
  /** A fixed name makes each download replace the previous one. */
  baseName: string;
  mimeType: string;
  downloadFile: (transfer: { fileUri: string; signal: AbortSignal }) => Promise<void>;
}

export interface SharedDownload<Input> extends AsyncAction<Input> {
  cancelDownload: () => void;
}

/** Starts with `patientName`, so that the saved files of a family do not replace each other. */
export function buildFileName(patientName: string, baseName: string): string {
  const words = normalizeSearchText(patientName)
    .slice(0, MAX_NAME_PREFIX_LENGTH)
    .match(/[a-z\d]+/g);
  return [...(words ?? []), baseName].join('-');
}

/** Downloads the selected profile's file straight to storage, and opens the share sheet with it. */
export function useSharedDownload<Input = void>(
  describeFile: (input: Input) => SharedFile,
): SharedDownload<Input> {
  const { localFiles, shareSheet } = useDependencies();
  const { lockExemptions } = useSession();
  const { id: profileId, name } = useSelectedProfile();
  const abortControllerRef = useRef<AbortController>(null);

  // The share sheet must not open after the user has left the screen or the profile.
  useEffect(() => () => abortControllerRef.current?.abort(), [profileId]);

  const download = useAsyncAction(async (input: Input) => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;

    const { baseName, mimeType, downloadFile } = describeFile(input);
    const fileName = buildFileName(name, baseName);
    const fileUri = localFiles.prepareFileUri({ area: 'downloads', profileId, fileName });

    try {
      await downloadFile({ fileUri, signal });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
    if (signal.aborted) return;

    await lockExemptions.runExempt(() => shareSheet.shareFile({ uri: fileUri, mimeType }));
  });

  return { ...download, cancelDownload: () => abortControllerRef.current?.abort() };
}
