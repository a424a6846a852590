export const { subtle } = crypto;
