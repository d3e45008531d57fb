import { useEffect, useEffectEvent, useState } from 'react';
import type { FileSource, PickedFile, PickResult } from '../../ports/file-picker';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { useSession } from '../../session/session-context';
import { preparePickedFiles } from './prepare-picked-file';

// The profile whose form has a picker open. The app restarts with the account holder selected.
const PICKER_PROFILE_VALUE_NAME = 'picker-profile';

export interface SelectedFile extends PickedFile {
  /** New for each picked file. */
  documentId: string;
}

export interface FileSelection {
  /** One PDF, or images in page order. Each is checked, compressed and ready to upload. */
  files: SelectedFile[];
  /** The first of `files`. */
  file: SelectedFile | null;
  /** How many more files can be picked. */
  remainingCount: number;
  isPending: boolean;
  isCameraDenied: boolean;
  error: unknown;
  pickFiles: (source: FileSource) => void;
  moveFile: (file: SelectedFile, newIndex: number) => void;
  removeFile: (file: SelectedFile) => void;
  clearFiles: () => void;
}

/**
 * A selected file is temporary: it is deleted when it is removed or the caller unmounts. A form that
 * shows no files passes `maxFileCount=0`, so that it does not recover the photo of another form.
 */
export function useFileSelection(maxFileCount: number): FileSelection {
  const dependencies = useDependencies();
  const { filePicker, localFiles, cryptography } = dependencies;
  const { lockExemptions, storage } = useSession();
  const { id: profileId } = useSelectedProfile();
  const [files, setFiles] = useState<SelectedFile[]>([]);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const remainingCount = files[0]?.mimeType === 'application/pdf' ? 0 : maxFileCount - files.length;

  const { start, isPending, error } = useAsyncAction(
    async (getResult: () => Promise<PickResult>) => {
      const result = await getResult();
      setIsCameraDenied(result === 'permissionDenied');
      if (result === 'permissionDenied') return;

      const { preparedFiles, skipError } = await preparePickedFiles(
        dependencies,
        result,
        files,
        maxFileCount,
      );
      const addedFiles = preparedFiles.map((file) => ({
        ...file,
        documentId: cryptography.createUuid(),
      }));
      setFiles((currentFiles) => [...currentFiles, ...addedFiles]);
      if (skipError) throw skipError;
    },
  );

  function moveFile(file: SelectedFile, newIndex: number): void {
    setFiles((currentFiles) => {
      const otherFiles = currentFiles.filter((otherFile) => otherFile !== file);
      return [...otherFiles.slice(0, newIndex), file, ...otherFiles.slice(newIndex)];
    });
  }

  function removeFile(file: SelectedFile): void {
    setFiles((currentFiles) => currentFiles.filter((otherFile) => otherFile !== file));
    localFiles.deleteFile(file.uri);
  }

  function clearFiles(): void {
    files.forEach(removeFile);
  }

  async function openPicker(source: FileSource): Promise<PickResult> {
    await storage.setItem(PICKER_PROFILE_VALUE_NAME, profileId);
    try {
      return await lockExemptions.runExempt(() => filePicker.pickFiles(source, remainingCount));
    } finally {
      await storage.removeItem(PICKER_PROFILE_VALUE_NAME);
    }
  }

  async function readPendingResult(): Promise<PickResult> {
    const pickerProfileId = await storage.getItem(PICKER_PROFILE_VALUE_NAME);
    return pickerProfileId === profileId ? filePicker.recoverPickedFiles() : [];
  }

  const recoverPickedFiles = useEffectEvent(() => {
    if (maxFileCount > 0) start(readPendingResult);
  });
  const clearLatestFiles = useEffectEvent(clearFiles);
  useEffect(() => {
    recoverPickedFiles();
    return () => clearLatestFiles();
  }, []);

  return {
    files,
    file: files[0] ?? null,
    remainingCount,
    isPending,
    isCameraDenied,
    error,
    pickFiles: (source) => start(() => openPicker(source)),
    moveFile,
    removeFile,
    clearFiles,
  };
}
