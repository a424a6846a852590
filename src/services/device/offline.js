/** An installed app and its data already stay on the phone. */
export const keepOffline = () => {};
