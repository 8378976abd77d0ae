export const LINK_INACTIVE = 'This tracking link is no longer active';
/** How long a link shows the result after its order has ended, in whatever way. */
export const LINK_OUTLIVES_MS = 24 * 3_600_000;

export function trackingPath(slug: string): string {
  return `/t/${slug}`;
}

export function isActive(link: { revoked: boolean; expiresAt: string | null }, now: Date): boolean {
  return !link.revoked && (link.expiresAt === null || now.getTime() < Date.parse(link.expiresAt));
}
