import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../media';

const MAX_SIDE_PIXELS = 1600;

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { didCancel, assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      // A quality under 1 re-encodes HEIC, which the server cannot decode, as JPEG.
      quality: 0.8,
    });
    if (didCancel) {
      return null;
    }
    const { uri, width, height } = assets?.[0] ?? {};
    if (!uri || !width || !height) {
      throw new Error(`the image picker failed: ${errorMessage ?? errorCode ?? 'the file is not a readable image'}`);
    }
    return { uri, width, height };
  },
};
