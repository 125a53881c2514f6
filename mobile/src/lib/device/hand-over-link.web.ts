export async function handOverLink(url: string, title: string): Promise<boolean> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return true;
  }
  await navigator.share({ url, title }).catch((error: unknown) => {
    const wasDismissed = error instanceof DOMException && error.name === "AbortError";
    if (!wasDismissed) throw error;
  });
  return false;
}
