import { useSavedValue } from '../savedValue';
import { UNSENT_PHOTOS } from './photoCache';

export function useUnsentPhotoCount(): number {
  return useSavedValue(UNSENT_PHOTOS).length;
}
