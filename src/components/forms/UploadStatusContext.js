import { createContext } from 'react';

/** Provides setIsUploading(boolean), so that a form cannot be saved without a pending image. */
export const UploadStatusContext = createContext(() => {});
