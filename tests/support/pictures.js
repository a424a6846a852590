/** A real JPEG, drawn by the browser, as a file to choose. It carries an EXIF block with `secret` in it. */
export const drawJpeg = async (page, { width = 2400, height = 1800, secret = 'GPS 51.5074 N' } = {}) => {
  const base64 = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      pen.fillStyle = 'gold';
      pen.fillRect(0, 0, size.width, size.height);
      pen.fillStyle = 'teal';
      pen.fillRect(size.width / 4, size.height / 4, size.width / 2, size.height / 2);
      return canvas.toDataURL('image/jpeg').split(',')[1];
    },
    { width, height },
  );
  const jpeg = Buffer.from(base64, 'base64');
  const exif = Buffer.from(`Exif\0\0${secret}`);
  const marker = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([jpeg.subarray(0, 2), marker, exif, jpeg.subarray(2)]),
  };
};
