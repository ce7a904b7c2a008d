import { useDevice } from '@data/session/contexts';
import { useAction, type Action } from './useAction';

/** Opens the photo library. `onPick` is not called when the user cancels. */
export function usePhotoPicker(onPick: (uri: string) => void): Action {
  const { imagePicker } = useDevice();
  return useAction(async () => {
    const image = await imagePicker.pickImage();
    if (image) {
      onPick(image.uri);
    }
  });
}
