import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const SAVE_OPTIONS = {
  jpeg: { format: SaveFormat.JPEG, compress: 0.8 },
  png: { format: SaveFormat.PNG },
};

/** Resolves bare base64. The result has none of the source's metadata, such as its location. */
export type ResizeImage = (
  uri: string,
  format: keyof typeof SAVE_OPTIONS,
  size: { width: number; height: number },
) => Promise<string>;

export const resizeImage: ResizeImage = async (uri, format, size) => {
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const { base64 } = await image.saveAsync({ ...SAVE_OPTIONS[format], base64: true });
  if (!base64) throw new Error(`saveAsync returned no base64 for ${uri}.`);
  return base64;
};
