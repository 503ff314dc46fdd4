/** The rows of a list or a report, a page at a time, from the `first` page on. */
export async function* rowsByPage(first, readPageAt) {
  for (let page = first; page; page = page.nextCursor && (await readPageAt(page.nextCursor)))
    yield page.items ?? page.rows;
}
