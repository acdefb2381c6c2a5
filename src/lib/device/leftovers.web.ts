/** What a browser holds outside the database and the photo store. Downloads are beyond a page's reach. */

export async function clearLeftovers(): Promise<void> {
  sessionStorage.clear();
}
