/** Crash reports are for the phones: the web build calls no other host. */
export function reportCrashes(): void {}

export function reportCrash(): void {}
