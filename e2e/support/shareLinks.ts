import { unwrapResponse, type Schemas, type TestUser } from './backend'

/** Returns the URL of the user's link of `kind`, and creates the link if there is none. */
export async function createShareLink(user: TestUser, kind: Schemas['ShareLinkKind']): Promise<string> {
  const link = await unwrapResponse(user.api.PUT('/me/share-links/{kind}', { params: { path: { kind } } }))
  return link.url
}
