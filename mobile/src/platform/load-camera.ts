import { Camera, CameraView } from 'expo-camera';

export interface CameraLibrary {
  Camera: typeof Camera;
  CameraView: typeof CameraView;
}

export async function loadCamera(): Promise<CameraLibrary> {
  return { Camera, CameraView };
}
