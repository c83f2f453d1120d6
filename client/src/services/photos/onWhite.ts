import UPNG from "@pdf-lib/upng";
import { File } from "expo-file-system";
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";

/** JPEG has no transparency and shows it as black. On phones the manipulator cannot lay a ground. */
export async function onWhite(photo: ImageManipulatorContext): Promise<ImageRef> {
  const image = await photo.renderAsync();
  const file = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
  try {
    const frames = UPNG.toRGBA8(UPNG.decode(await file.arrayBuffer()));
    const pixels = new Uint8ClampedArray(frames[0] ?? new ArrayBuffer(0));
    for (let at = 0; at < pixels.length; at += 4) {
      const [red = 0, green = 0, blue = 0, alpha = 0] = pixels.subarray(at, at + 4);
      pixels.set(
        [red, green, blue, 255].map((part) => 255 - ((255 - part) * alpha) / 255),
        at,
      );
    }
    file.write(new Uint8Array(UPNG.encode(frames, image.width, image.height, 0)));
    return await ImageManipulator.manipulate(file.uri).renderAsync();
  } finally {
    image.release();
    file.delete();
  }
}
