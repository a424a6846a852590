// A Blob's bytes are outside the page's memory, and the browser moves them to disk as they grow.
const DOWNLOAD_STARTS_WITHIN = 60_000;

export const createOutgoingFile = (name, type) => {
  const pieces = [];
  return {
    write: (bytes) => pieces.push(new Blob([bytes])),
    discard: () => pieces.splice(0),
    handOver: async () => {
      const href = URL.createObjectURL(new Blob(pieces.splice(0), { type }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN);
    },
  };
};

export const openIncomingFile = async (uri) => {
  const blob = await (await fetch(uri)).blob();
  return {
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: () => {},
  };
};
