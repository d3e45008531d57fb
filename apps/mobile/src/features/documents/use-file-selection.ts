import { useEffect, useEffectEvent, useState } from 'react';
import type { FileSource, PickedFile, PickResult } from '../../ports/file-picker';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction } from '../../react/use-async-action';
import { useSession } from '../../session/session-context';
import { preparePickedFile } from './prepare-picked-file';

export interface SelectedFile extends PickedFile {
  /** New for each picked file. */
  documentId: string;
}

export interface FileSelection {
  /** Checked, compressed and ready to upload. */
  file: SelectedFile | null;
  isPending: boolean;
  isCameraDenied: boolean;
  error: unknown;
  pickFile: (source: FileSource) => void;
  clearFile: () => void;
}

/** The selected file is temporary: it is deleted when it is replaced or the caller unmounts. */
export function useFileSelection(): FileSelection {
  const dependencies = useDependencies();
  const { filePicker, localFiles, cryptography } = dependencies;
  const { lockExemptions } = useSession();
  const [file, setFile] = useState<SelectedFile | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const { start, isPending, error } = useAsyncAction(
    async (getResult: () => Promise<PickResult>) => {
      const result = await getResult();
      setIsCameraDenied(result === 'permissionDenied');
      if (result === 'cancelled' || result === 'permissionDenied') return;

      const preparedFile = await preparePickedFile(dependencies, result);
      setFile({ ...preparedFile, documentId: cryptography.createUuid() });
    },
  );

  const recoverPickedFile = useEffectEvent(() => start(filePicker.recoverPickedFile));
  useEffect(() => recoverPickedFile(), []);

  useEffect(() => {
    if (!file) return;
    return () => localFiles.deleteFile(file.uri);
  }, [file, localFiles]);

  return {
    file,
    isPending,
    isCameraDenied,
    error,
    pickFile: (source) => start(() => lockExemptions.runExempt(() => filePicker.pickFile(source))),
    clearFile: () => setFile(null),
  };
}
