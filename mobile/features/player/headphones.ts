import { type NativeModule, requireOptionalNativeModule } from 'expo';

type Headphones = InstanceType<typeof NativeModule<{ onUnplugged: () => void }>>;

/** Android's, from modules/headphones. On iOS, expo-audio pauses the player itself. */
export function watchUnplugging(onUnplugged: () => void): () => void {
  const headphones = requireOptionalNativeModule<Headphones>('Headphones');
  const listener = headphones?.addListener('onUnplugged', onUnplugged);
  return () => listener?.remove();
}
