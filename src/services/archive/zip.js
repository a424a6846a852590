// Writing and reading a zip one file at a time. `fflate` is the library, which the caller loads on use.
//
// fflate's streaming reader checks no checksums, and finds the end of a stored file by looking for a
// signature that a photo can hold by chance. So files are read here through the zip's own directory.
const [STORED, DEFLATED] = [0, 8];
const [END, END_64, END_64_LOCATOR, LISTING] = [0x06054b50, 0x06064b50, 0x07064b50, 0x02014b50];
const [END_BYTES, LOCATOR_BYTES, END_64_BYTES, LISTING_BYTES, HEADER_BYTES] = [22, 20, 56, 46, 30];
const LONGEST_COMMENT = 0xffff;
const SEE_ZIP_64 = 0xffffffff;
const LARGEST_FILE = 32 * 2 ** 20;

/** `write(bytes)` is given the zip's bytes in order, and may return a promise. */
export const zipWriter = ({ Zip, ZipPassThrough, deflateSync }, write) => {
  // The zip keeps each file's object to the end, and a ZipDeflate would keep its buffers with it.
  class Deflated extends ZipPassThrough {
    compression = DEFLATED;
    process(bytes) {
      this.ondata(null, deflateSync(bytes, { level: 1 }), true);
    }
  }
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const flush = async () => {
    for (const chunk of chunks.splice(0)) await write(chunk);
  };
  return {
    add: (name, bytes, { compress }) => {
      const file = compress ? new Deflated(name) : new ZipPassThrough(name);
      zip.add(file);
      file.push(bytes, true);
      return flush();
    },
    end: () => {
      zip.end();
      return flush();
    },
  };
};

const check = (holds) => {
  if (!holds) throw new Error('Damaged zip');
};

const numbersIn = (bytes) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u32 = (at) => view.getUint32(at, true);
  return { u16: (at) => view.getUint16(at, true), u32, u64: (at) => u32(at) + u32(at + 4) * 2 ** 32 };
};

const locateDirectory = async (slice, size) => {
  const length = Math.min(size, LOCATOR_BYTES + END_BYTES + LONGEST_COMMENT);
  const { u32, u64 } = numbersIn(await slice(size - length, length));
  let at = length - END_BYTES;
  while (at >= 0 && u32(at) !== END) at -= 1;
  check(at >= 0);
  if (at < LOCATOR_BYTES || u32(at - LOCATOR_BYTES) !== END_64_LOCATOR) return [u32(at + 16), u32(at + 12)];
  const end = numbersIn(await slice(u64(at - LOCATOR_BYTES + 8), END_64_BYTES));
  check(end.u32(0) === END_64);
  return [end.u64(48), end.u64(40)];
};

const listFiles = ({ strFromU8 }, directory) => {
  const { u16, u32, u64 } = numbersIn(directory);
  const files = new Map();
  for (let at = 0; at < directory.length;) {
    check(u32(at) === LISTING);
    const nameEnd = at + LISTING_BYTES + u16(at + 28);
    // Past 4 GB, a number that does not fit is in the extra field with id 1.
    let extra = nameEnd;
    let taken = 0;
    const wide = (value) => {
      if (value !== SEE_ZIP_64) return value;
      while (u16(extra) !== 1) extra += 4 + u16(extra + 2);
      return u64(extra + 4 + 8 * taken++);
    };
    const [size, packedSize, offset] = [24, 20, 42].map((field) => wide(u32(at + field)));
    const name = strFromU8(directory.subarray(at + LISTING_BYTES, nameEnd));
    files.set(name, { method: u16(at + 10), crc: u32(at + 16), size, packedSize, offset });
    at = nameEnd + u16(at + 30) + u16(at + 32);
  }
  return files;
};

const checksum = ({ ZipPassThrough }, bytes) => {
  const counter = Object.assign(new ZipPassThrough(''), { ondata: () => {} });
  counter.push(bytes, true);
  return counter.crc >>> 0;
};

/**
 * `source` is `{ size, read(offset, length) }`. Gives a function from a file's name to its bytes. Both
 * reject if the zip is cut short, lacks the file or has had a byte of it changed.
 */
export const zipReader = async (fflate, source) => {
  const slice = async (offset, length) => {
    check(length <= LARGEST_FILE && offset + length <= source.size);
    return source.read(offset, length);
  };
  const files = listFiles(fflate, await slice(...(await locateDirectory(slice, source.size))));
  return async (name) => {
    check(files.has(name));
    const { method, crc, size, packedSize, offset } = files.get(name);
    check(size <= LARGEST_FILE && (method === STORED || method === DEFLATED));
    const { u16 } = numbersIn(await slice(offset, HEADER_BYTES));
    const packed = await slice(offset + HEADER_BYTES + u16(26) + u16(28), packedSize);
    const bytes = method === STORED ? packed : fflate.inflateSync(packed, { out: new Uint8Array(size) });
    check(bytes.length === size && checksum(fflate, bytes) === crc);
    return bytes;
  };
};
