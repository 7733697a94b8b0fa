/** A page cannot open the browser's site settings, so the caller explains the way there. */
export async function openSettings(): Promise<boolean> {
  return false;
}
