/** What people call a site: its label, or else its address. */
export function siteName({ label, address }: { label: string; address: string }): string {
  return label || address;
}
