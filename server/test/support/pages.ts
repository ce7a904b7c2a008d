export async function listItemIds(client, url) {
  const { body } = await client.get(url);
  return body.items.map(item => item.id);
}

/** Follows `nextCursor` from `url`, which has a query string, and returns the item ids of each page. */
export async function listIdsByPage(client, url) {
  const pages = [];
  let pageUrl = url;
  while (pageUrl) {
    const { body } = await client.get(pageUrl);
    pages.push(body.items.map(item => item.id));
    pageUrl = body.nextCursor && `${url}&cursor=${encodeURIComponent(body.nextCursor)}`;
  }
  return pages;
}
