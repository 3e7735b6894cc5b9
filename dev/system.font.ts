import regular from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';
import semiBold from '@expo-google-fonts/roboto/600SemiBold/Roboto_600SemiBold.ttf';
import bold from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';
import { Asset } from 'expo-asset';

/** A phone's system font, for a desktop that has neither Apple's nor Android's. */
export async function loadSystemFont(): Promise<void> {
  const faces = Object.entries({ 400: regular, 600: semiBold, 700: bold }).map(
    ([weight, file]) => new FontFace('Roboto', `url("${Asset.fromModule(file).uri}")`, { weight }),
  );
  faces.forEach((face) => document.fonts.add(face));
  await Promise.all(faces.map((face) => face.load()));
}
