import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';
export type PickedPhoto = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'width' | 'height' | 'mimeType'>;

export const PICK_REFUSALS = {
  camera_denied: 'Camera access is off. Choose from your library, or allow the camera in Settings.',
  unreadable: "That couldn't be opened as a photo. Choose another.",
};
export type PickRefusal = keyof typeof PICK_REFUSALS;

/** Gives none if the student backs out. A browser's picker can give more than `limit`. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhoto[] | PickRefusal> {
  try {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
      return 'camera_denied';
    const { assets } = await (source === 'camera'
      ? ImagePicker.launchCameraAsync()
      : ImagePicker.launchImageLibraryAsync({
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: limit,
        }));
    return assets ?? [];
  } catch {
    return 'unreadable';
  }
}
