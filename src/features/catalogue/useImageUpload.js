import { useState } from 'react';
import { launchImageLibrary } from 'react-native-image-picker';
import { useAction } from '../../hooks/useAction';
import { showError } from '../../utils/messages';
import { useUploadImageMutation } from './catalogueApi';

// The server cannot read HEIC. With these options both platforms convert it to JPEG.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.9,
  maxWidth: 1600,
  maxHeight: 1600,
};

/**
 * pickImages(maxCount) opens the photo library, uploads the selection in order, and calls
 * onUploaded(url) for each image. progress is { number, count, fraction } during an upload.
 */
export const useImageUpload = onUploaded => {
  const [uploadImage] = useUploadImageMutation();
  const [progress, setProgress] = useState(null);

  const uploadAssets = async assets => {
    for (const [index, { uri, type }] of assets.entries()) {
      const onProgress = fraction =>
        setProgress({ number: index + 1, count: assets.length, fraction });
      onProgress(0);
      const file = { uri, name: 'image', mimeType: type };
      const { url } = await uploadImage({ file, onProgress }).unwrap();
      onUploaded(url);
    }
  };

  const [pickImages, isRunning] = useAction(async maxCount => {
    setProgress(null);
    const { assets = [], errorCode } = await launchImageLibrary({
      ...PICKER_OPTIONS,
      selectionLimit: maxCount,
    });
    if (errorCode) {
      showError({ code: 'PHOTO_LIBRARY_UNAVAILABLE' });
    }
    // The picker of older Android versions ignores selectionLimit.
    await uploadAssets(assets.slice(0, maxCount));
  });

  return { pickImages, progress: isRunning ? progress : null };
};
