// In a browser a picked file is a blob in memory, and no copy is left on disk.
export const readBytes = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const fileSize = async (uri) => (await (await fetch(uri)).blob()).size;

export const discardFile = (uri) => URL.revokeObjectURL(uri);

export const discardPlainFiles = () => {};

export const jpegUri = (bytes) =>
  new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(new Blob([bytes], { type: 'image/jpeg' }));
  });
