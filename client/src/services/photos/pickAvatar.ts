import { LIMITS } from "@family-trail/core";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  type ImagePickerAsset,
} from "expo-image-picker";
import { discardCopy } from "./discardCopy";
import { onWhite } from "./onWhite";

export const MOST_PHOTO_MEGABYTES = 30;

export type AvatarProblem = "denied" | "notAPhoto" | "tooLarge";
export type PickedAvatar = { jpeg: string } | { problem: AvatarProblem };

/** The system's picker asks for nothing, so this is true only after an explicit refusal. */
export async function isPhotoAccessDenied(): Promise<boolean> {
  const permission = await getMediaLibraryPermissionsAsync().catch(() => undefined);
  return permission?.status === PermissionStatus.DENIED;
}

/** The middle square, encoded afresh, which leaves the place and time of the photo behind. */
async function shrink({ uri, mimeType }: ImagePickerAsset): Promise<PickedAvatar> {
  const photo = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be zero, or those from before rotation.
  const whole = await photo.renderAsync();
  const { width, height } = whole;
  const side = Math.min(width, height);
  const [originX, originY] = [Math.floor((width - side) / 2), Math.floor((height - side) / 2)];
  photo
    .crop({ originX, originY, width: side, height: side })
    .resize({ width: LIMITS.photoPixels, height: LIMITS.photoPixels });
  const square = await (mimeType === "image/jpeg" ? photo.renderAsync() : onWhite(photo));
  const saved = await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.75, base64: true });
  // A camera's photo takes up to 200 MB as a bitmap, which should not wait for the collector.
  for (const bitmap of [whole, square, photo]) bitmap.release();
  discardCopy(saved.uri);
  return saved.base64 ? { jpeg: saved.base64 } : { problem: "notAPhoto" };
}

function problemWith({ type, fileSize = 0 }: ImagePickerAsset): AvatarProblem | undefined {
  if (type === "video") return "notAPhoto";
  return fileSize > MOST_PHOTO_MEGABYTES * 1e6 ? "tooLarge" : undefined;
}

/** Null when the picker is closed without a choice. */
export async function pickAvatar(): Promise<PickedAvatar | null> {
  let asset: ImagePickerAsset | undefined;
  try {
    const picked = await launchImageLibraryAsync({ mediaTypes: ["images"], exif: false });
    asset = picked.assets?.[0];
    if (!asset) return null;
    const problem = problemWith(asset);
    return problem ? { problem } : await shrink(asset);
  } catch {
    return { problem: !asset && (await isPhotoAccessDenied()) ? "denied" : "notAPhoto" };
  } finally {
    if (asset) discardCopy(asset.uri);
  }
}
