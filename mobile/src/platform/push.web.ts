/** A browser gets its notices over the socket and in the inbox only. */
export const findPushToken = async (): Promise<string | null> => null;

export const onPushTapped = (): (() => void) => () => undefined;
